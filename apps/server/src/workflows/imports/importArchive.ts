import { Readable } from "node:stream";
import type { Refusal } from "@stomp/contract/imports/schemas";
import type { ServerContext } from "../../context";
import { inTransaction } from "../../db/transaction";
import { withArchiveFiles, type ArchiveFile } from "../../features/imports/archive";
import { endArchive, recordProgress, type ArchiveRow } from "../../features/imports/archiveQueries";
import { refusalOf, refusedFile, type ParsedFile } from "../../features/imports/parseFile";
import { parseInWorker } from "../../features/imports/parseInWorker";
import { removeUpload, uploadPath } from "../../features/imports/uploads";
import { saveParsed } from "./saveParsed";

const FILES_AHEAD = 2;

/** Goes on from the archive's last recorded file, until its end or the signal. */
export async function importArchive(
  context: ServerContext,
  archive: ArchiveRow,
  signal: AbortSignal,
): Promise<void> {
  try {
    await withArchiveFiles(uploadPath(context.settings, archive.id), (files) =>
      importFiles(context, archive, files, signal),
    );
  } catch (error) {
    await finish(context, archive.id, refusalOf(error));
  }
}

async function importFiles(
  context: ServerContext,
  archive: ArchiveRow,
  files: ArchiveFile[],
  signal: AbortSignal,
): Promise<void> {
  const { id, userId } = archive;
  let index = archive.doneCount;
  for await (const parsed of parseAhead(context, files.slice(index))) {
    if (signal.aborted) return;
    const { imported, skipped } = await saveParsed(
      context,
      { userId, source: "file", key: `${id}/${index}` },
      parsed,
    );
    const progress = {
      index,
      fileCount: files.length,
      importedCount: imported.length,
      skipped: skipped.map((refusal) => ({ ...refusal, file: files[index]!.name })),
    };
    if (!(await inTransaction(context.db, (db) => recordProgress(db, id, progress)))) return;
    index++;
  }
  await finish(context, id, null);
}

/** The worker parses the next files while one is being saved. */
function parseAhead({ logger }: ServerContext, files: ArchiveFile[]): AsyncIterable<ParsedFile> {
  const parse = ({ read, listing }: ArchiveFile) =>
    read().then((bytes) => parseInWorker(logger, { bytes, listing }), refusedFile);
  return Readable.from(files).map(parse, { concurrency: FILES_AHEAD });
}

async function finish(
  { db, settings }: ServerContext,
  id: string,
  failure: Refusal | null,
): Promise<void> {
  await endArchive(db, id, failure);
  await removeUpload(settings, id);
}
