import { damagedFile } from "@stomp/rules/imports/importError";
import { MINUTE_MS } from "@stomp/rules/time";
import type { Logger } from "pino";
import { Piscina } from "piscina";
import { refusedFile, type FileToParse, type ParsedFile } from "./parseFile";
import type { ParsedPush } from "./parsePush";

const workers = new Piscina({
  filename: new URL("./parseWorker.mjs", import.meta.url).href,
  name: "parseFile",
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: MINUTE_MS,
  // Enough for the largest file allowed. The lower the limit, the sooner garbage is collected.
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

/** A file that brings its worker down is refused like any other bad file. */
export function parseInWorker(logger: Logger, file: FileToParse): Promise<ParsedFile> {
  return workers.run(file).catch((error) => {
    logger.error({ error }, "file not parsed");
    return refusedFile(damagedFile("it could not be read"));
  });
}

export function parsePushInWorker(bytes: Uint8Array): Promise<ParsedPush | null> {
  return workers.run(bytes, { name: "parsePush" });
}
