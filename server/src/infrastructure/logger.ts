import { pino, type DestinationStream, type Level, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  message?: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

/**
 * Copies an allowlist of properties, because library errors carry SQL text, URLs and headers.
 * A MySQL message can quote a stored value, so only its code is kept.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: 'sqlMessage' in error ? undefined : error.message,
    stackFrames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a JSON logger that writes to `destination`, or to standard output. */
export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
