import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { readGpx } from "@stomp/files/readGpx";
import { SPORTS } from "@stomp/rules/activities/sport";
import { analyseTrack } from "@stomp/rules/recording/analyser";

const { values, positionals: files } = parseArgs({
  options: { sport: { type: "string", default: "run" } },
  allowPositionals: true,
});
const sport = SPORTS.find((known) => known === values.sport);
if (!sport || files.length === 0) {
  console.error(`Usage: npm run -s replay -- --sport ${SPORTS.join("|")} FILE...`);
  process.exit(2);
}

for (const file of files) {
  try {
    const { track } = readGpx(await readFile(file, "utf8"));
    const { distanceM, movingS, pausedS, ascentM, cellMetres } = analyseTrack(track, sport);
    const totals = {
      distanceM: Math.round(distanceM),
      movingS,
      pausedS,
      ascentM: Math.round(ascentM),
    };
    console.log(JSON.stringify({ file, ...totals, cellCount: cellMetres.size }));
  } catch (error) {
    console.error(`${file}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
