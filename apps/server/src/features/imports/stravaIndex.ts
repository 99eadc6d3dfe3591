import type { Sport } from "@stomp/rules/activities/sport";
import { MAX_ARCHIVE_FILES } from "@stomp/rules/imports/limits";
import { sportNamed } from "@stomp/rules/imports/sportNames";
import { parse } from "csv-parse";
import type { Listing } from "./parseFile";
import type { ZipEntry } from "./zip";

/** They hold where the headings are in a language that we do not know. */
const USUAL_COLUMNS: Columns = { id: 0, name: 2, type: 3 };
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
type Columns = { id: number; name: number; type: number };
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
  let columns = USUAL_COLUMNS;
  let lineCount = 0;
  for await (const cells of records) {
    if (isActivityRow(cells, columns)) rows.push(rowOf(cells, columns, folder));
    else columns = columnsHeaded(cells) ?? columns;
    if (++lineCount > MAX_ARCHIVE_FILES) break;
  }
  return rows;
}

function columnsHeaded(cells: string[]): Columns | null {
  const find = (heading: RegExp) => cells.findIndex((cell) => heading.test(cell));
  const id = find(/^(activity id|id d.+ (atividade|actividad))/i);
  const name = find(/^(activity name|nom.+ (atividade|actividad))/i);
  const type = find(/^(activity type|tipo d.+ (atividade|actividad))/i);
  return [id, name, type].includes(-1) ? null : { id, name, type };
}

/** Headings, totals and empty rows have no id. */
function isActivityRow(cells: string[], columns: Columns): boolean {
  return /^\d/.test(cells[columns.id] ?? "");
}

function rowOf(cells: string[], columns: Columns, folder: string): IndexRow {
  const type = cells[columns.type] ?? "";
  const file = cells.findLast((cell) => cell.startsWith(FILES_FOLDER));
  return {
    title: cells[columns.name] || null,
    sport: TRANSLATED_SPORTS.find(([words]) => words.test(type))?.[1] ?? sportNamed(type),
    file: file && folder + file.trim(),
  };
}
