import { queryRow, queryRows } from '../../server/database/queries.js';

/** Returns the names of the tables, in every schema, that have a row containing `text` in any letter case. */
export async function findTablesContaining(pool, text) {
  const tables = await queryRows(
    pool,
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
      WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const match = await queryRow(
      pool,
      `SELECT 1 FROM ${name} AS record WHERE strpos(lower(record::text), lower($1)) > 0`,
      [text],
    );
    if (match) matchingNames.push(name);
  }
  return matchingNames;
}
