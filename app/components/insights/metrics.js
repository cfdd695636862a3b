/** `key` names a count in the answer of GET /insights. */
export const INSIGHT_METRICS = [
  {
    key: 'guestsJoined',
    label: 'Guests joined',
    description: 'With the password or the QR code',
    icon: 'account-multiple-plus-outline',
    tone: 'primary',
  },
  {
    key: 'signups',
    label: 'Activity sign-ups',
    description: 'By guests and at the desk',
    icon: 'calendar-check-outline',
    tone: 'primary',
  },
  {
    key: 'reservationOpens',
    label: 'Opened booking link',
    description: 'Guests who tapped Extend your stay',
    icon: 'open-in-new',
    tone: 'info',
  },
  {
    key: 'reviewOpens',
    label: 'Opened review link',
    description: 'Guests who went to leave a review',
    icon: 'star-outline',
    tone: 'info',
  },
  {
    key: 'extensions',
    label: 'Stays extended',
    description: 'Guests who told us they booked more nights',
    isReportedByGuests: true,
    icon: 'calendar-plus',
    tone: 'purple',
  },
  {
    key: 'extensionNights',
    label: 'Extra nights',
    description: 'The nights that guests told us they added',
    isReportedByGuests: true,
    icon: 'weather-night',
    tone: 'purple',
  },
];
