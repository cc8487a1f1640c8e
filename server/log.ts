import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Libraries hang rows, requests and addresses with passwords on their errors: keep none. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? String(error.code) : undefined;
  return { type: error.name, code, stack: error.stack };
}

/** Log an error as `log.error({ err }, 'what failed')`. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
