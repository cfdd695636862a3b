export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 25, panel: 30, full: 999 };
export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
export const HEADER_OVERLAP = 20;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.1)',
  bar: '0 -2px 12px rgba(0, 0, 0, 0.1)',
  button: '0 4px 10px rgba(34, 129, 44, 0.3)',
};
