import { pickById } from '@bunkside/rules/pickById.js';
import { foldText } from '@bunkside/rules/text.js';
import beach from '../../assets/covers/beach.svg';
import food from '../../assets/covers/food.svg';
import hike from '../../assets/covers/hike.svg';
import lounge from '../../assets/covers/lounge.svg';
import night from '../../assets/covers/night.svg';
import sunset from '../../assets/covers/sunset.svg';
import town from '../../assets/covers/town.svg';

const DRAWINGS_BY_TITLE_PATTERN = [
  [/\b(pub|bars?\b|crawl|party|beer|wine|cocktail|drink|club|happy hour|danc|salsa)/, night],
  [/\b(dinner|lunch|breakfast|brunch|food|cook|pizza|pasta|bbq|barbecue|tapas|pancake|picnic)/, food],
  [/\b(beach|surf|swim|boat|sail|kayak|snorkel|div(e|ing)|island)/, beach],
  [/\b(hik(e|ing)|trek|climb|mountain|trail|waterfall|bike|cycl|day trip)/, hike],
  [/\b(yoga|meditat|sunrise|sunset|stretch)/, sunset],
  [/\b(music|jam|karaoke|open mic|quiz|game|film|movie)/, lounge],
  [/\b(tour|walk|museum|market|town|city|art\b|gallery)/, town],
];

/** The earliest keyword in `title` decides, so "Sunset hike with beers" gets the sunset. */
export function pickCoverDrawing(title) {
  const foldedTitle = foldText(title);
  const matches = DRAWINGS_BY_TITLE_PATTERN.map(([pattern, drawing]) => ({
    index: foldedTitle.search(pattern),
    drawing,
  }));
  const [earliestMatch] = matches
    .filter(({ index }) => index !== -1)
    .sort((first, second) => first.index - second.index);
  return earliestMatch?.drawing ?? pickById(foldedTitle, [town, lounge]);
}
