// Adds the service worker and precompressed copies to the output of `expo export`.
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const BUILD_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const COMPRESSIBLE_FILE_PATTERN = /\.(m?js|css|html|json|svg|ttf)$/;

async function writeCompressedCopies(path) {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

// public/app holds the dev server's copy of the map files.
await rm(join(BUILD_DIRECTORY, 'app'), { recursive: true, force: true });

const indexPath = join(BUILD_DIRECTORY, 'index.html');
const indexHtml = await readFile(indexPath, 'utf8');
await writeFile(
  indexPath,
  indexHtml.replace('</head>', '<link rel="serviceworker" href="/app/service-worker.js"></head>'),
);

await generateSW({
  globDirectory: BUILD_DIRECTORY,
  globPatterns: ['**/*.{js,mjs,css,html,svg,ttf,ico}', 'manifest.json'],
  // Replaces the default, which skips node_modules, where the exported fonts are.
  globIgnores: ['**/sentryClient-*.js'],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 5_000_000,
  navigateFallback: '/app/index.html',
  clientsClaim: true,
  skipWaiting: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
  swDest: join(BUILD_DIRECTORY, 'service-worker.js'),
});

const fileNames = await readdir(BUILD_DIRECTORY, { recursive: true });
const compressibleNames = fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name));
await Promise.all(compressibleNames.map((name) => writeCompressedCopies(join(BUILD_DIRECTORY, name))));
