import { TrackError } from "@stomp/rules/recording/track";
import { MINUTE_MS } from "@stomp/rules/time";
import { Piscina } from "piscina";
import type { ParsedFile, parseFile } from "./parseFile";

const workers = new Piscina<Uint8Array, ReturnType<typeof parseFile>>({
  filename: new URL("./parseWorker.mjs", import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: MINUTE_MS,
});

export async function parseInWorker(bytes: Uint8Array): Promise<ParsedFile> {
  const result = await workers.run(bytes);
  if (result.activities.length === 0) throw new TrackError(result.refusals[0]?.reason);
  return result;
}
