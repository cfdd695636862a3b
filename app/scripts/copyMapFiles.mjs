// Copies the map files that a browser loads by URL into the directory named by the first argument.
// Metro cannot produce a URL for the worker, and would link the style sheet from every page.
import { cp } from 'node:fs/promises';
import { basename, join } from 'node:path';

const MODULE_PATHS = [
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl.css',
  // Holds the logo that Mapbox requires on maps that use its tiles. None of its scripts are used.
  'mapbox-gl/dist/mapbox-gl.css',
];
const [outputDirectory] = process.argv.slice(2);

for (const modulePath of MODULE_PATHS) {
  await cp(new URL(import.meta.resolve(modulePath)), join(outputDirectory, basename(modulePath)));
}
