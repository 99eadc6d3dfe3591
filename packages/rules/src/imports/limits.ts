import { MAX_FIXES } from "../recording/track";
import { ImportError } from "./importError";

const BYTES_PER_MB = 1024 * 1024;
export const MAX_FILE_BYTES = 64 * BYTES_PER_MB;
export const MAX_ARCHIVE_BYTES = 4096 * BYTES_PER_MB;
export const MAX_ARCHIVE_FILES = 50_000;

export function archiveTooLarge(): ImportError {
  return new ImportError("ARCHIVE_TOO_LARGE", "An archive can hold at most 4 GB and 50,000 files.");
}

export function fileTooLarge(): ImportError {
  return new ImportError("FILE_TOO_LARGE", "An activity file can be at most 64 MB, unpacked.");
}

export function checkPointCount(count: number): void {
  if (count > MAX_FIXES) {
    throw new ImportError("TOO_MANY_POINTS", "An activity can have at most 250,000 points.");
  }
}
