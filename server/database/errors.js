const UNIQUE_VIOLATION_CODE = '23505';
// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), a database that refuses
// connections, and socket errors.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57P|55000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
// pg raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isUniqueViolation(error, constraintName) {
  return error.code === UNIQUE_VIOLATION_CODE && error.constraint === constraintName;
}

export function isDatabaseUnavailable(error) {
  return UNAVAILABLE_CODE_PATTERN.test(error.code) || UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
}
