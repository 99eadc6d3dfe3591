import { createWriteStream } from "node:fs";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import {
  archiveTooLarge,
  fileTooLarge,
  MAX_ARCHIVE_BYTES,
  MAX_FILE_BYTES,
} from "@stomp/rules/imports/limits";
import type { Settings } from "../../settings";

const ZIP_SIGNATURE = "PK";

export type Upload = { path: string; sizeBytes: number; isArchive: boolean };

/** Each upload has a folder of its own, into which the archives inside it are unpacked too. */
export function uploadPath(settings: Settings, id: string): string {
  return join(uploadsFolder(settings), id, "upload");
}

/** Streams a request's body to disk. Its first bytes tell which limit holds. */
export async function storeUpload(
  settings: Settings,
  id: string,
  request: Request,
): Promise<Upload> {
  const declaredBytes = Number(request.headers.get("content-length"));
  if (declaredBytes > MAX_ARCHIVE_BYTES) throw archiveTooLarge();
  const upload = { path: uploadPath(settings, id), sizeBytes: 0, isArchive: false };

  async function* checkedChunks(): AsyncGenerator<Uint8Array> {
    let head = "";
    // Cancelling the body would cut the connection before the refusal is sent.
    for await (const chunk of request.body?.values({ preventCancel: true }) ?? []) {
      head += String.fromCharCode(...chunk.subarray(0, ZIP_SIGNATURE.length - head.length));
      upload.isArchive = ZIP_SIGNATURE.startsWith(head);
      upload.sizeBytes += chunk.length;
      if (upload.sizeBytes > MAX_ARCHIVE_BYTES) throw archiveTooLarge();
      if (!upload.isArchive && Math.max(declaredBytes, upload.sizeBytes) > MAX_FILE_BYTES) {
        throw fileTooLarge();
      }
      yield chunk;
    }
  }

  await mkdir(join(uploadsFolder(settings), id), { recursive: true, mode: 0o700 });
  await pipeline(checkedChunks, createWriteStream(upload.path));
  return upload;
}

export function removeUpload(settings: Settings, id: string): Promise<void> {
  return rm(join(uploadsFolder(settings), id), { recursive: true, force: true });
}

/** The ids of the uploads that were stored before a time. */
export async function listUploadsBefore(settings: Settings, beforeMs: number): Promise<string[]> {
  const folder = uploadsFolder(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const ids: string[] = [];
  for (const id of await readdir(folder)) {
    if ((await stat(join(folder, id))).mtimeMs < beforeMs) ids.push(id);
  }
  return ids;
}

function uploadsFolder({ dataDir }: Settings): string {
  return join(dataDir, "imports");
}
