import type { Sport } from "@stomp/rules/activities/sport";
import { MAX_ARCHIVE_FILES } from "@stomp/rules/imports/limits";
import { sportNamed } from "@stomp/rules/imports/sportNames";
import { parse } from "csv-parse";
import type { Listing } from "./parseFile";
import type { ZipEntry } from "./zip";

// The headings are in the athlete's language, so columns are known by their place.
const ID_COLUMN = 0;
const NAME_COLUMN = 2;
const TYPE_COLUMN = 3;
const MAX_COLUMNS = 200;
const FILES_FOLDER = "activities/";
/** Strava writes commas. A spreadsheet saves the table again with the separator of its language. */
const SEPARATORS = [",", ";", "\t"];
/** The types in a Portuguese or Spanish export. The first match wins. */
const TRANSLATED_SPORTS: [RegExp, Sport][] = [
  [/(corrida|carrera) virtual/i, "treadmill"],
  [/(pedalada|bicicleta) virtual/i, "indoorCycle"],
  [/elétrica|eléctrica/i, "other"],
  [/corrida|carrera/i, "run"],
  [/caminhada|caminata/i, "walk"],
  [/pedalada|bicicleta/i, "cycle"],
  [/trilha|senderismo/i, "hike"],
  [/natação|natación/i, "swim"],
  [/com peso|con pesas/i, "strength"],
];

export const STRAVA_INDEX_NAME = "activities.csv";

/** `file` is absent for an activity that was typed in by hand. */
export type IndexRow = Listing & { file: string | undefined };
type IndexFile = Pick<ZipEntry, "name" | "open">;

/** A Strava export keeps each activity's name and sport in its index, and not in the file. */
export async function readStravaIndex(index: IndexFile): Promise<IndexRow[]> {
  for (const separator of SEPARATORS) {
    const rows = await readRows(index, separator);
    if (rows.some(({ file }) => file)) return rows;
  }
  // Other apps' exports have a table of the same name.
  return [];
}

async function readRows(index: IndexFile, separator: string): Promise<IndexRow[]> {
  const folder = index.name.slice(0, -STRAVA_INDEX_NAME.length);
  const parser = parse({
    bom: true,
    delimiter: separator,
    record_delimiter: ["\r\n", "\n", "\r"],
    ignore_last_delimiters: MAX_COLUMNS,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  const records: AsyncIterable<string[]> = (await index.open()).compose(parser);
  const rows: IndexRow[] = [];
  let lineCount = 0;
  for await (const cells of records) {
    if (isActivityRow(cells)) rows.push(rowOf(cells, folder));
    if (++lineCount > MAX_ARCHIVE_FILES) break;
  }
  return rows;
}

/** Headings, totals and empty rows have no id. */
function isActivityRow(cells: string[]): boolean {
  return /^\d/.test(cells[ID_COLUMN] ?? "");
}

function rowOf(cells: string[], folder: string): IndexRow {
  const type = cells[TYPE_COLUMN] ?? "";
  const file = cells.findLast((cell) => cell.startsWith(FILES_FOLDER));
  return {
    title: cells[NAME_COLUMN] || null,
    sport: TRANSLATED_SPORTS.find(([words]) => words.test(type))?.[1] ?? sportNamed(type),
    file: file && folder + file.trim(),
  };
}
