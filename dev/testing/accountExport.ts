import { on } from "node:events";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import yauzl, { type Entry, type ZipFile } from "yauzl";

type Athlete = { fetch(path: string): Promise<Response> };

/** The files of an athlete's export, by name. */
export async function exportOf(athlete: Athlete): Promise<Record<string, Buffer>> {
  const bytes = Buffer.from(await (await athlete.fetch("/me/export")).arrayBuffer());
  const zip = await promisify<Buffer, ZipFile>(yauzl.fromBuffer)(bytes);
  const open = promisify<Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
  const files: Record<string, Buffer> = {};
  for await (const [entry] of on(zip, "entry", { close: ["end"] }))
    files[entry.fileName] = await buffer(await open(entry));
  return files;
}
