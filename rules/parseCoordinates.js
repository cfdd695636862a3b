import { areCoordinatesValid } from './coordinates.js';

const DECIMAL = String.raw`([-+]?\d+(?:\.\d+)?)`;
const COMMA_DECIMAL = String.raw`([-+]?\d+,\d+)`;
const LINK_PAIR = String.raw`${DECIMAL},[+ ]*${DECIMAL}(?=$|[,&/?#;(]|[+ ]\()`;
const ANGLE = String.raw`(\d+(?:\.\d+)?)\s*°?\s*(?:(\d+(?:\.\d+)?)\s*['′’]\s*)?(?:(\d+(?:\.\d+)?)\s*["″”]\s*)?`;
const HEMISPHERE_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[,;\s]*${ANGLE}([EW])$`, 'i');

// Each pattern captures latitude, then longitude. A link can hold both its marker and the centre of its
// viewport, so marker patterns come first.
const DECIMAL_PATTERNS = [
  String.raw`^\(?${COMMA_DECIMAL}[,;]?\s+${COMMA_DECIMAL}\)?$`,
  String.raw`^\(?${DECIMAL}\s*[,;]\s*${DECIMAL}\)?$`,
  String.raw`^([-+]?\d+\.\d+)\s+([-+]?\d+\.\d+)$`,
  String.raw`^.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${LINK_PAIR}`,
  String.raw`/(?:place|search)/${LINK_PAIR}`,
  // "geo:0,0?q=text" is a search with no position.
  String.raw`^geo:(?!0,0\?q=)${LINK_PAIR}`,
  // Other providers use "ll" with longitude first.
  String.raw`(?:apple|google|waze)\.\S*[?&]ll=${LINK_PAIR}`,
  String.raw`/@${LINK_PAIR}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

function convertAngle([degrees, minutes = 0, seconds = 0, hemisphere]) {
  const sign = /[SW]/i.test(hemisphere) ? -1 : 1;
  return sign * (Number(degrees) + minutes / 60 + seconds / 3600);
}

function matchCoordinates(text) {
  const angles = text.match(HEMISPHERE_PATTERN);
  if (angles) return { lat: convertAngle(angles.slice(1, 5)), lng: convertAngle(angles.slice(5)) };

  const decimals = DECIMAL_PATTERNS.map((pattern) => text.match(pattern)).find(Boolean);
  if (!decimals) return null;
  const [lat, lng] = decimals.slice(1).map((decimal) => Number(decimal.replace(',', '.')));
  return { lat, lng };
}

/** Returns the `{ lat, lng }` in pasted coordinates or a maps link, or null when `text` holds no valid pair. */
export function parseCoordinates(text) {
  const coordinates = matchCoordinates(
    text.trim().replace(/−/g, '-').replace(/%2C/gi, ',').replace(/%20/g, '+'),
  );
  return coordinates && areCoordinatesValid(coordinates) ? coordinates : null;
}
