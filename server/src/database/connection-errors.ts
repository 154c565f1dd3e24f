const SOCKET_ERROR_CODE = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)$/;

// Connection exception, too many connections, not accepting connections, operator intervention.
const CONNECTION_SQLSTATE = /^(08...|53300|55000|57...)$/;

// node-postgres and TypeORM report these without a code.
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|Query read timeout|not queryable|already released/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    SOCKET_ERROR_CODE.test(code) ||
    CONNECTION_SQLSTATE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
