import {
  destination as createDestination,
  pino,
  type DestinationStream,
  type Level,
  type Logger,
} from 'pino';

/** Omits an error's other fields: pg's `detail` and an HTTP client's request hold personal data. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Saves a system call per request. pino flushes the buffer when the process exits. */
export function createBufferedDestination(file: number | string): DestinationStream {
  return createDestination({dest: file, sync: false, minLength: 4096, periodicFlush: 1000});
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
