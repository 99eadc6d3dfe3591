import type { Readable } from "node:stream";
import { promisify } from "node:util";
import { damagedFile } from "@stomp/rules/imports/importError";
import yauzl, { type Entry, type Options, type ZipFile } from "yauzl";

export type ZipEntry = {
  name: string;
  sizeBytes: number;
  isEncrypted: boolean;
  open(): Promise<Readable>;
};
export type Zip = { entryCount: number; list(): Promise<ZipEntry[]>; close(): void };

const openZipFile = promisify<string, Options, ZipFile>(yauzl.open);

/** Reading an entry fails if it unpacks to more than its stated size. */
export async function openZip(path: string): Promise<Zip> {
  // Names are only shown, never used as paths, so an odd one need not fail the whole archive.
  const zip = await openZipFile(path, {
    lazyEntries: true,
    autoClose: false,
    decodeStrings: false,
  }).catch(() => {
    throw damagedFile("the archive ends too early or cannot be unpacked");
  });
  const openEntry = promisify<Entry, Readable>(zip.openReadStream.bind(zip));

  function list(): Promise<ZipEntry[]> {
    const entries: ZipEntry[] = [];
    return new Promise((resolve, reject) => {
      zip.on("entry", (entry: Entry) => {
        entries.push({
          name: String(entry.fileName),
          sizeBytes: entry.uncompressedSize,
          isEncrypted: entry.isEncrypted(),
          open: () => openEntry(entry),
        });
        zip.readEntry();
      });
      zip.on("end", () => resolve(entries));
      zip.on("error", () => reject(damagedFile("the archive's list of files cannot be read")));
      zip.readEntry();
    });
  }
  return { entryCount: zip.entryCount, list, close: () => zip.close() };
}
