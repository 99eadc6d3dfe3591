import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { measuresOf } from "@stomp/rules/activities/summary";
import { SPORTS } from "@stomp/rules/activities/sport";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { TrackError } from "@stomp/rules/recording/track";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import { parseFile } from "@stomp/server/features/imports/parseFile";
import * as z from "zod";
import { replayFile } from "./replayFile";

const CLOSE_PERCENT = 3;
/** On flatter ground a few metres make a large percentage. */
const HILLY_ASCENT_M = 50;

const manifestEntry = z.object({
  file: z.string(),
  // A multisport file is replayed as its fastest leg's sport, so that none of it is filtered out.
  sport: z.enum(SPORTS).catch("cycle"),
  deviceDistanceM: z.number().nullish(),
  deviceAscentM: z.number().nullish(),
  rawHaversineM: z.number().nullish(),
  inBaseline: z.boolean().default(false),
});

const [folder] = process.argv.slice(2);
if (!folder || !existsSync(join(folder, "manifest.json"))) {
  console.error(
    "Usage: npm run accuracy -- DIR, where DIR holds recordings and their manifest.json",
  );
  process.exit(2);
}
const manifest = z
  .array(manifestEntry)
  .parse(JSON.parse(await readFile(join(folder, "manifest.json"), "utf8")));

const results = [];
for (const entry of manifest) results.push(await measure(join(folder, entry.file), entry));
printFiles(results);
printBaseline(results.filter(({ inBaseline }) => inBaseline));

type Result = Awaited<ReturnType<typeof measure>>;

async function measure(path: string, entry: z.infer<typeof manifestEntry>) {
  const replay = await replayFile(path, entry.sport).catch((error) => {
    if (error instanceof TrackError) return null;
    throw error;
  });
  return {
    ...entry,
    replay,
    distancePercent: percentOff(replay?.distanceM, entry.deviceDistanceM),
    plainSumPercent: percentOff(entry.rawHaversineM, entry.deviceDistanceM),
    ascentPercent: percentOff(replay?.ascentM, entry.deviceAscentM),
    imported: describeImport(await readFile(path)),
  };
}

function describeImport(bytes: Uint8Array): string {
  const { activities, refusals } = parseFile({ bytes });
  const described = activities.map(({ sport, trackBytes }) => {
    const analysis = analyseTrack(decodeTrack(trackBytes), sport);
    const { distanceM, movingS, avgCadence, flags } = measuresOf(analysis, sport);
    const cadence = avgCadence ? [`${avgCadence} steps/min`] : [];
    return [sport, `${distanceM} m`, `${movingS} s`, ...cadence, ...flags].join(", ");
  });
  return [...described, ...refusals.map(({ reason }) => reason)].join("; ");
}

function printFiles(files: Result[]): void {
  const nameWidth = Math.max(...files.map(({ file }) => file.length)) + 2;
  const print = (name: string, figures: unknown[], imported: string) =>
    console.log(
      name.padEnd(nameWidth),
      ...figures.map((figure) => String(figure ?? "").padStart(8)),
      "",
      imported,
    );

  print(
    "File (* in the baseline)",
    ["Replay m", "Device m", "Off %", "Climb m", "Device m"],
    "Import",
  );
  for (const { file, inBaseline, replay, imported, ...result } of files) {
    const distances = [
      replay?.distanceM,
      result.deviceDistanceM?.toFixed(0),
      result.distancePercent?.toFixed(2),
    ];
    print(
      inBaseline ? `${file} *` : file,
      [...distances, replay?.ascentM, result.deviceAscentM],
      imported,
    );
  }
}

function printBaseline(baseline: Result[]): void {
  const hilly = baseline.filter(({ deviceAscentM }) => (deviceAscentM ?? 0) >= HILLY_ASCENT_M);
  console.log("\nDifference from the devices, over the baseline:");
  console.log(
    `Replayed distance:    ${summarise(baseline.map((result) => result.distancePercent))}`,
  );
  console.log(
    `Plain sum of points:  ${summarise(baseline.map((result) => result.plainSumPercent))}`,
  );
  console.log(
    `Climbs from ${HILLY_ASCENT_M} m:     ${summarise(hilly.map((result) => result.ascentPercent))}`,
  );
}

/** A file without a figure counts as wholly wrong. */
function summarise(percents: (number | null)[]): string {
  if (percents.length === 0) return "no files";
  const sorted = percents.map((percent) => Math.abs(percent ?? 100)).sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const median = (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
  const closeCount = sorted.filter((percent) => percent <= CLOSE_PERCENT).length;
  return `median ${median.toFixed(2)}%, ${closeCount} of ${sorted.length} within ${CLOSE_PERCENT}%, worst ${sorted.at(-1)!.toFixed(2)}%`;
}

function percentOff(
  ours: number | null | undefined,
  theirs: number | null | undefined,
): number | null {
  return ours && theirs ? ((ours - theirs) / theirs) * 100 : null;
}
