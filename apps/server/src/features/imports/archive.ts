import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { damagedFile, ImportError } from "@stomp/rules/imports/importError";
import {
  archiveTooLarge,
  fileTooLarge,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_FILES,
  MAX_FILE_BYTES,
} from "@stomp/rules/imports/limits";
import type { Listing } from "./parseFile";
import { readStravaIndex, STRAVA_INDEX_NAME, type IndexRow } from "./stravaIndex";
import { openZip, type Zip, type ZipEntry } from "./zip";

const ACTIVITY_NAME = /\.(gpx|tcx|fit)(\.gz)?$/i;
const ARCHIVE_NAME = /\.zip$/i;
/** macOS adds a file of such a name beside each real one. */
const RESOURCE_FORK_NAME = /(^|\/)\._/;
/** Garmin's export holds archives, and people zip that again. */
const MAX_NESTING = 2;
/** Each inner archive stays open for as long as the import runs. */
const MAX_INNER_ARCHIVES = 2000;

/** `read` rejects with an ImportError where the file cannot be had. */
export type ArchiveFile = { name: string; listing?: Listing; read(): Promise<Uint8Array> };

type Tally = { zips: Zip[]; entryCount: number; unpackedBytes: number };

/** Refuses an archive that is damaged, has too many files, or has nothing to import. */
export async function checkArchive(path: string): Promise<void> {
  const zip = await openZip(path);
  try {
    if (zip.entryCount > MAX_ARCHIVE_FILES) throw archiveTooLarge();
    const entries = await zip.list();
    if (!entries.some(({ name }) => ACTIVITY_NAME.test(name) || ARCHIVE_NAME.test(name))) {
      throw new ImportError("FILE_OF_OTHER_KIND", "The archive holds no GPX, TCX or FIT file.");
    }
  } finally {
    zip.close();
  }
}

/** Hands over the activity files, always in the same order. Photos and tables are passed over. */
export async function withArchiveFiles(
  path: string,
  work: (files: ArchiveFile[]) => Promise<void>,
): Promise<void> {
  const tally: Tally = { zips: [], entryCount: 0, unpackedBytes: 0 };
  try {
    await work(await listFiles(path, tally, 0));
  } finally {
    for (const zip of tally.zips) zip.close();
  }
}

async function listFiles(path: string, tally: Tally, nesting: number): Promise<ArchiveFile[]> {
  const zip = await openZip(path);
  tally.zips.push(zip);
  tally.entryCount += zip.entryCount;
  if (tally.entryCount > MAX_ARCHIVE_FILES) throw archiveTooLarge();

  const entries = (await zip.list()).filter(({ name }) => !RESOURCE_FORK_NAME.test(name));
  const groups = [activityFiles(entries, await readIndex(entries))];
  for (const entry of entries.filter(({ name }) => ARCHIVE_NAME.test(name))) {
    groups.push(await listInnerFiles(entry, `${path}-${groups.length}`, tally, nesting + 1));
  }
  return groups.flat();
}

async function listInnerFiles(
  entry: ZipEntry,
  path: string,
  tally: Tally,
  nesting: number,
): Promise<ArchiveFile[]> {
  if (nesting > MAX_NESTING || tally.zips.length > MAX_INNER_ARCHIVES) {
    const reason =
      "At most 2,000 inner archives are opened, two levels deep. Import this one by itself.";
    return [unreadable(entry.name, new ImportError("FILE_OF_OTHER_KIND", reason))];
  }
  tally.unpackedBytes += entry.sizeBytes;
  if (tally.unpackedBytes > MAX_ARCHIVE_BYTES) throw archiveTooLarge();
  try {
    await pipeline(await entry.open(), createWriteStream(path));
    return await listFiles(path, tally, nesting);
  } catch (error) {
    if (error instanceof ImportError && error.code === "ARCHIVE_TOO_LARGE") throw error;
    return [unreadable(entry.name, unpackingError(entry))];
  }
}

async function readIndex(entries: ZipEntry[]): Promise<IndexRow[]> {
  const index = entries.find(
    ({ name, sizeBytes }) => name.endsWith(STRAVA_INDEX_NAME) && sizeBytes <= MAX_FILE_BYTES,
  );
  // Without a readable index the activities only lack their names.
  return index ? readStravaIndex(index).catch(() => []) : [];
}

function activityFiles(entries: ZipEntry[], index: IndexRow[]): ArchiveFile[] {
  const listings = new Map(index.map(({ file, ...listing }) => [file, listing]));
  const typedIn = new ImportError(
    "TYPED_IN",
    "It was typed in, so the archive has no file for it.",
  );
  return [
    ...entries
      .filter(({ name }) => ACTIVITY_NAME.test(name))
      .map((entry) => ({
        name: entry.name,
        listing: listings.get(entry.name),
        read: () => readEntry(entry),
      })),
    ...index
      .filter(({ file }) => !file)
      .map(({ title }) => unreadable(title ?? STRAVA_INDEX_NAME, typedIn)),
  ];
}

async function readEntry(entry: ZipEntry): Promise<Uint8Array> {
  if (entry.sizeBytes > MAX_FILE_BYTES) throw fileTooLarge();
  try {
    return Buffer.concat(await (await entry.open()).toArray());
  } catch {
    throw unpackingError(entry);
  }
}

function unpackingError({ isEncrypted }: ZipEntry): ImportError {
  return isEncrypted
    ? new ImportError("FILE_LOCKED", "The file is protected by a password.")
    : damagedFile("it cannot be unpacked");
}

function unreadable(name: string, error: ImportError): ArchiveFile {
  return { name, read: () => Promise.reject(error) };
}
