import { gunzipSync } from "node:zlib";
import { damagedFile, ImportError } from "@stomp/rules/imports/importError";
import { fileTooLarge, MAX_FILE_BYTES } from "@stomp/rules/imports/limits";
import { decodeText } from "./decodeText";
import type { FileContent } from "./fileContent";
import { isFit } from "./fitMessages";
import { readFitContent } from "./readFit";
import { readGpxContent } from "./readGpx";
import { readTcxContent } from "./readTcx";

/** Room for a declaration and comments before the root element. */
const XML_HEAD_BYTES = 16 * 1024;

/** Reads GPX, TCX or FIT, plain or gzipped. The content tells which, since names often mislead. */
export function readActivityFile(file: Uint8Array): FileContent {
  const bytes = isGzip(file) ? gunzip(file) : file;
  if (bytes.length > MAX_FILE_BYTES) throw fileTooLarge();
  if (bytes.length === 0) throw new ImportError("FILE_EMPTY", "The file is empty.");
  if (isFit(bytes)) return readFitContent(bytes);

  const head = decodeText(bytes.subarray(0, XML_HEAD_BYTES));
  if (/<(\w+:)?gpx[\s>/]/.test(head)) return readGpxContent(decodeText(bytes));
  if (/<(\w+:)?TrainingCenterDatabase[\s>/]/.test(head)) return readTcxContent(decodeText(bytes));
  throw new ImportError("FILE_OF_OTHER_KIND", "This is not a GPX, TCX or FIT file.");
}

function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

function gunzip(packed: Uint8Array): Uint8Array {
  try {
    return gunzipSync(packed, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    throw error instanceof RangeError
      ? fileTooLarge()
      : damagedFile("it ends too early or cannot be unpacked");
  }
}
