import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { waitForMapRedraw } from './mapSteps.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../output/screens', import.meta.url));
const GAP_PIXELS = 12;
const SHEET_HEIGHT = 844;
const STABLE_FRAME_COUNT = 3;
// The first variant is captured last, which leaves the page as the test opened it.
const VARIANTS = [
  { width: 390, height: 844, colorScheme: 'light', left: 0, top: 0, isAudited: true },
  { width: 390, height: 844, colorScheme: 'dark', left: 402, top: 0, isAudited: true },
  { width: 320, height: 568, colorScheme: 'dark', left: 804, top: 0 },
  { width: 320, height: 568, colorScheme: 'light', left: 1136, top: 0 },
  { width: 1280, height: 720, colorScheme: 'light', left: 804, top: 568 + GAP_PIXELS },
];

/** react-native-web removes the dialog role from a modal under another one, but leaves its aria-modal. */
function isCoveredModal(ruleId, { html }) {
  return ruleId === 'aria-allowed-attr' && /^<div (?![^>]*role=)[^>]*aria-modal/.test(html);
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, nodes: nodes.filter((node) => !isCoveredModal(id, node)) }))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/** Lists lay out again over several frames after a resize. Waits for STABLE_FRAME_COUNT frames with no DOM mutation. */
function waitForStableLayout(page) {
  return page.evaluate(async (requiredFrameCount) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

function waitForImages(page) {
  return page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, right, bottom, left } = image.getBoundingClientRect();
      const isInViewport = top < window.innerHeight && bottom > 0 && left < window.innerWidth && right > 0;
      return image.complete || !isInViewport;
    }),
  );
}

/** Writes output/screens/<name>.png with the page in both themes and three sizes, and checks it with axe. */
export async function captureScreen(page, name) {
  const tiles = [];
  for (const { width, height, colorScheme, left, top, isAudited } of VARIANTS.toReversed()) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    await Promise.all([waitForImages(page), waitForMapRedraw(page)]);
    const input = await sharp(await page.screenshot({ animations: 'disabled' }))
      .resize({ height: Math.min(height, SHEET_HEIGHT - top) })
      .toBuffer();
    tiles.push({ input, left, top });
    if (isAudited)
      expect.soft(await findAccessibilityViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: 1456, height: SHEET_HEIGHT, channels: 3, background: 'gray' } })
    .composite(tiles)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
