export const ZOOM = { world: 0, neighbourhood: 15, street: 16, max: 19 };
export const CAMERA_DURATION_MS = 400;

/** Keyed by a place's category. */
export const PLACE_CATEGORY_STYLES = {
  museum: { label: 'Museum', pluralLabel: 'Museums', icon: 'bank', tone: 'purple' },
  restaurant: {
    label: 'Restaurant',
    pluralLabel: 'Restaurants',
    icon: 'silverware-fork-knife',
    tone: 'warning',
  },
  bar: { label: 'Bar', pluralLabel: 'Bars', icon: 'glass-cocktail', tone: 'danger' },
  sight: { label: 'Sight', pluralLabel: 'Sights', icon: 'camera', tone: 'info' },
  other: { label: 'Other', pluralLabel: 'Other', icon: 'storefront', tone: 'muted' },
};

export const PIN_STYLES = {
  ...PLACE_CATEGORY_STYLES,
  activity: { label: 'Meeting point', icon: 'calendar-star', tone: 'primary' },
  hostel: { label: 'Your hostel', icon: 'home-variant', tone: 'primary' },
};
