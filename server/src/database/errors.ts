import pg from 'pg';

/** SQLSTATE classes: connection, no such database, deadlock, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|3D|40|53|57)/;
const SOCKET_ERROR_CODES = new Set(['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT']);
/** pg gives these errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;

export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  return (
    error instanceof Error &&
    (('code' in error && SOCKET_ERROR_CODES.has(String(error.code))) ||
      CONNECTION_MESSAGE_PATTERN.test(error.message))
  );
}
