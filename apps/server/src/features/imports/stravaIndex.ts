import { sportNamed } from "@stomp/rules/imports/sportNames";
import { parse } from "csv-parse";
import type { Listing } from "./parseFile";
import type { ZipEntry } from "./zip";

// The headings are in the athlete's language, so columns are known by their place.
const NAME_COLUMN = 2;
const TYPE_COLUMN = 3;
const FILES_FOLDER = "activities/";
const MAX_ROWS = 50_000;

export const STRAVA_INDEX_NAME = "activities.csv";

/** `file` is absent for an activity that was typed in by hand. */
export type IndexRow = Listing & { file: string | undefined };

/** A Strava export keeps each activity's name and sport in its index, and not in the file. */
export async function readStravaIndex(index: ZipEntry): Promise<IndexRow[]> {
  const folder = index.name.slice(0, -STRAVA_INDEX_NAME.length);
  const parser = parse({
    from: 2,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
  });
  const records: AsyncIterable<string[]> = (await index.open()).compose(parser);
  const rows: IndexRow[] = [];
  for await (const cells of records) {
    const file = cells.findLast((cell) => cell.startsWith(FILES_FOLDER));
    rows.push({
      title: cells[NAME_COLUMN] || null,
      sport: sportNamed(cells[TYPE_COLUMN]),
      file: file && folder + file,
    });
    if (rows.length === MAX_ROWS) break;
  }
  // Other apps' exports have a table of the same name.
  return rows.some(({ file }) => file) ? rows : [];
}
