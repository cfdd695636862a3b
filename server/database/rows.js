// `table` and the keys of `columns` are interpolated into SQL, so they must never come from a request.
// A column whose value is undefined is omitted.
import { queryRow } from './queries.js';

function splitColumns(columns) {
  const names = Object.keys(columns).filter((name) => columns[name] !== undefined);
  return { names, values: names.map((name) => columns[name]) };
}

/** Returns the inserted row. */
export function insertRow(database, table, columns) {
  const { names, values } = splitColumns(columns);
  const placeholders = names.map((_, index) => `$${index + 1}`);
  return queryRow(
    database,
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${placeholders.join(', ')}) RETURNING *`,
    values,
  );
}

/** Returns the updated row, or undefined when `table` has no row with `id`. */
export function updateRow(database, table, id, columns) {
  const { names, values } = splitColumns(columns);
  const assignments = names.map((name, index) => `${name} = $${index + 2}`);
  return queryRow(database, `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = $1 RETURNING *`, [
    id,
    ...values,
  ]);
}
