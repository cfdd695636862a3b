export const LINK_WITHOUT_COORDINATES_MESSAGE =
  'That link has no coordinates. In your maps app, press and hold the spot, copy its coordinates and paste them instead of the link.';
