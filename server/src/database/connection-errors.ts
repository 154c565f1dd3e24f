// Socket errors, then SQLSTATE class 08 (connection), 53300 (too many connections) and class 57
// (shutdown, start-up and statement timeout).
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08...|53300|57...)$/;

// node-postgres and TypeORM report these without a code.
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|Query read timeout|not queryable|already released/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && CONNECTION_ERROR_CODE.test(String(error.code))) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
