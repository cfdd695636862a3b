const UNIQUE_VIOLATION_CODE = '23505';
// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), statement_timeout, a database that
// refuses connections, and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57P|57014|55000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
// pg raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isUniqueViolation(error, constraintName) {
  return error.code === UNIQUE_VIOLATION_CODE && error.constraint === constraintName;
}

export function isDatabaseUnavailable(error) {
  return UNAVAILABLE_CODE_PATTERN.test(error.code) || UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
}
