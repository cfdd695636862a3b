import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { DEFAULT_STAY_DAYS, RETENTION_DAYS } from '@bunkside/rules/stays.js';
import { Eta } from 'eta';
import { allowAccess } from '../sessions/accessRules.js';

/** `name` is both the path and the template's file name. */
const PAGES = [
  { name: 'rules', title: 'Community rules', subtitle: 'You share a roof with the people in this chat.' },
  { name: 'privacy', title: 'Privacy', subtitle: 'What Bunkside keeps, who sees it, and for how long.' },
  {
    name: 'delete-data',
    title: 'Delete your data',
    subtitle: 'It takes a few taps, and you don’t need to ask.',
  },
];

function readAsset(fileName) {
  return readFile(new URL(fileName, import.meta.url), 'utf8');
}

export async function registerPageRoutes(server) {
  const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), autoTrim: false });
  const sharedData = {
    pages: PAGES,
    styleSheet: await readAsset('page.css'),
    logoUrl: `data:image/svg+xml,${encodeURIComponent(await readAsset('logo.svg'))}`,
    retentionDays: RETENTION_DAYS,
    defaultStayDays: DEFAULT_STAY_DAYS,
  };
  for (const page of PAGES) {
    const html = templates.render(page.name, { ...sharedData, page });
    server.get(`/${page.name}`, allowAccess('public'), (request, reply) =>
      reply.type('text/html; charset=utf-8').send(html),
    );
  }
}
