import { foldText } from '@bunkside/rules/text.js';
import { getDatePart } from '@bunkside/rules/time.js';

/** Returns an ASCII file name such as "pub-crawl-2027-07-10.csv". */
export function buildFilename(activity, extension) {
  const words = foldText(activity.title).match(/[a-z0-9]+/g) ?? ['activity'];
  return `${words.join('-')}-${getDatePart(activity.startAt)}.${extension}`;
}
