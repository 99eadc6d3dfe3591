import { pino, type DestinationStream, type Logger } from "pino";

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { error: describeError } }, destination);
}

/** Messages from drivers quote addresses and values, so only an error's kind and place are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.name,
    code: "code" in error ? error.code : undefined,
    frames: error.stack?.split("\n").filter((line) => line.startsWith("    at ")),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}
