// A worker thread starts without its parent's TypeScript loader.
import { register } from "tsx/esm/api";

register();
export default (await import("./parseFile.ts")).parseFile;
