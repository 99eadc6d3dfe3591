import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { ImportResult, Refusal } from "@stomp/contract/imports/schemas";
import type { SkipCode } from "@stomp/rules/imports/importError";
import { MAX_ARCHIVE_BYTES } from "@stomp/rules/imports/limits";
import { sumOf } from "@stomp/rules/lists";
import type { ServerContext } from "../../context";
import { checkArchive } from "../../features/imports/archive";
import { insertArchive, listRunningArchives } from "../../features/imports/archiveQueries";
import { refusalOf } from "../../features/imports/parseFile";
import { parseInWorker } from "../../features/imports/parseInWorker";
import { removeUpload, storeUpload, type Upload } from "../../features/imports/uploads";
import { ApiError } from "../../http/errors";
import { callerOf } from "../../http/procedures";
import { rawRoutes } from "../../http/rawRoutes";
import { saveParsed } from "./saveParsed";

const PAST_A_SIZE_LIMIT: SkipCode[] = ["FILE_TOO_LARGE", "ARCHIVE_TOO_LARGE"];

type OwnUpload = Upload & { id: string; userId: string; filename: string };

export const importRoutes = rawRoutes().post("/imports", async (http) => {
  const { context } = http.var;
  const { userId } = callerOf(context);
  const id = randomUUID();
  try {
    const stored = await storeUpload(context.settings, id, http.req.raw);
    const upload = { ...stored, id, userId, filename: http.req.query("filename") ?? "" };
    if (!upload.isArchive) return http.json(await importFile(context, upload));
    await queueArchive(context, upload);
    return http.json({ id }, 202);
  } catch (error) {
    await removeUpload(context.settings, id);
    throw refusalError(refusalOf(error));
  }
});

export function refusalError({ code, reason }: Refusal): ApiError {
  return new ApiError(PAST_A_SIZE_LIMIT.includes(code) ? 413 : 422, code, reason);
}

async function importFile(
  context: ServerContext,
  { id, userId, path }: OwnUpload,
): Promise<ImportResult> {
  const parsed = await parseInWorker(context.logger, { bytes: await readFile(path) });
  await removeUpload(context.settings, id);
  const result = await saveParsed(context, { userId, source: "file", key: id }, parsed);

  const fault = result.skipped.find(({ code }) => code !== "DUPLICATE");
  if (result.imported.length === 0 && fault) throw refusalError(fault);
  return result;
}

async function queueArchive(
  { db, clock }: ServerContext,
  { id, userId, filename, path, sizeBytes }: OwnUpload,
): Promise<void> {
  const waitingBytes = sumOf(await listRunningArchives(db, userId), (archive) => archive.sizeBytes);
  if (waitingBytes + sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new ApiError(
      429,
      "TOO_MANY_REQUESTS",
      "At most 4 GB of your archives can wait at a time.",
    );
  }
  await checkArchive(path);
  await insertArchive(db, { id, userId, filename, sizeBytes, createdAtMs: clock.nowMs() });
}
