import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Libraries hang requests, tokens and bound values on their errors, so only these parts are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
