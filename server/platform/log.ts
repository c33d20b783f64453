import { pino, type DestinationStream, type Logger } from 'pino';

import type { Settings } from './settings';

export type { DestinationStream, Logger };

interface ErrorTrace {
  type: string;
  code?: string;
  frames: string[];
}

/** An error without its message, which may quote an address or a person's text. */
export function traceOf(error: unknown): ErrorTrace {
  if (!(error instanceof Error)) return { type: typeof error, frames: [] };
  const afterMessage = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.constructor.name,
    code: codeOf(error),
    frames: afterMessage.match(/(?<=^ {4}at ).*/gm) ?? [],
  };
}

export function codeOf(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

/** Log an error as `log.error({ err }, 'what failed')`. Never log ids, addresses or typed text. */
export function createLog(settings: Settings, destination?: DestinationStream): Logger {
  return pino(
    {
      level: settings.logLevel,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: traceOf, req: () => undefined, res: () => undefined },
    },
    destination
  );
}
