// A worker thread starts without its parent's TypeScript loader.
import { register } from "tsx/esm/api";

register();
export const { parseFile } = await import("./parseFile.ts");
export const { parsePush } = await import("./parsePush.ts");
