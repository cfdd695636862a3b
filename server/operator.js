import { isUuid } from '@bunkside/rules/fields.js';
import { foldText } from '@bunkside/rules/text.js';
import { SEARCH_TEXT } from './access/hostelDirectory.js';
import { queryRows } from './database/queries.js';
import { runWithTemporaryPool } from './database/temporaryPool.js';
import { exitWithError, StartupError } from './StartupError.js';

const USAGE = `Usage: npm run operator -- <command>

  find <text>          Print the hostels whose name or city contains <text>, with their ids
  unlist <hostel id>   Hide a hostel from the guests' search, and refuse new guests
  relist <hostel id>   Undo unlist

DATABASE_URL is required.`;

function findHostels(pool, text) {
  return queryRows(
    pool,
    `SELECT * FROM hostels WHERE strpos(${SEARCH_TEXT}, $1) > 0 ORDER BY name_key, city_key`,
    [foldText(text)],
  );
}

function setHostelListed(pool, hostelId, isListed) {
  if (!isUuid(hostelId))
    throw new StartupError(`"${hostelId}" is not a hostel id. Use "find" to look one up.`);
  return queryRows(pool, 'UPDATE hostels SET listed = $2 WHERE id = $1 RETURNING *', [hostelId, isListed]);
}

/** Each command is called with `(pool, argument)` and resolves with the hostel rows to print. */
const COMMANDS = new Map([
  ['find', findHostels],
  ['unlist', (pool, hostelId) => setHostelListed(pool, hostelId, false)],
  ['relist', (pool, hostelId) => setHostelListed(pool, hostelId, true)],
]);

function formatHostel({ id, listed, name, address, city }) {
  return [id, listed ? 'listed' : 'unlisted', name, city, address].join('\t');
}

async function runOperatorCommand([commandName, ...words], databaseUrl) {
  const runCommand = COMMANDS.get(commandName);
  const argument = words.join(' ');
  if (!runCommand || !argument || !databaseUrl) throw new StartupError(USAGE);

  const hostels = await runWithTemporaryPool(databaseUrl, (pool) => runCommand(pool, argument));
  if (hostels.length === 0) throw new StartupError(`No hostel matches "${argument}".`);
  console.log(hostels.map(formatHostel).join('\n'));
}

await runOperatorCommand(process.argv.slice(2), process.env.DATABASE_URL).catch(exitWithError);
