import { parseArgs } from "node:util";
import { SPORTS } from "@stomp/rules/activities/sport";
import { replayFile } from "./replayFile";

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
    console.log(JSON.stringify({ file, ...(await replayFile(file, sport)) }));
  } catch (error) {
    console.error(`${file}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
