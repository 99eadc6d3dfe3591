import { TrackError } from "../recording/track";

/** Why something was not imported. The app words each one in the athlete's language. */
export const SKIP_CODES = [
  "DUPLICATE",
  "FILE_EMPTY",
  "FILE_DAMAGED",
  "FILE_OF_OTHER_KIND",
  "FILE_TOO_LARGE",
  "FILE_LOCKED",
  "ARCHIVE_TOO_LARGE",
  "TOO_MANY_POINTS",
  "NOT_A_RECORDING",
  "TYPED_IN",
  "NO_TIMES",
  "NO_POINTS",
  "IMPOSSIBLE_TRACK",
  "IN_THE_FUTURE",
] as const;
export type SkipCode = (typeof SKIP_CODES)[number];

export class ImportError extends TrackError {
  constructor(
    readonly code: SkipCode,
    message: string,
  ) {
    super(message);
  }
}

export function damagedFile(cause: string): ImportError {
  return new ImportError("FILE_DAMAGED", `The file is damaged: ${cause}.`);
}
