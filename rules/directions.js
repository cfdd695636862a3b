/** Returns an https link that opens directions on any device. */
export function buildDirectionsUrl({ lat, lng }) {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
}
