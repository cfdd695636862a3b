// Copies the MapLibre files that a browser loads by URL into the directory named by the first argument.
// Metro cannot produce a URL for the worker, and would link the style sheet from every page.
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

const FILE_NAMES = ['maplibre-gl-worker.mjs', 'maplibre-gl.css'];
const [outputDirectory] = process.argv.slice(2);

for (const fileName of FILE_NAMES) {
  await cp(new URL(import.meta.resolve(`maplibre-gl/dist/${fileName}`)), join(outputDirectory, fileName));
}
