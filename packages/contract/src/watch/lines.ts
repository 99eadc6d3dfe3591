import type { z } from "zod";
import type { PhoneMessage, WatchMessage, WorkoutLine } from "./messages";

/** New fields and types need no new version, since readers pass over what they don't know. */
const VERSION = 1;
const NUMBER = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;

/** "1 start sport=run sentAtMs=1803895200000". No value is free text, so nothing is escaped. */
export function writeLine({ type, ...fields }: WatchMessage | PhoneMessage | WorkoutLine): string {
  const pairs = Object.entries(fields).filter(([, value]) => value !== undefined);
  return [VERSION, type, ...pairs.map((pair) => pair.join("="))].join(" ");
}

/** Null for a line that is damaged, unknown or of another version. */
export function readLine<Message>(schema: z.ZodType<Message>, line: string): Message | null {
  const [version, type, ...pairs] = line.split(" ");
  if (Number(version) !== VERSION) return null;
  const fields = pairs.map((pair) => {
    const [name, value = ""] = pair.split("=");
    return [name, NUMBER.test(value) ? Number(value) : value];
  });
  return schema.safeParse({ ...Object.fromEntries(fields), type }).data ?? null;
}

export function isOfNewerVersion(text: string): boolean {
  return Number.parseInt(text) > VERSION;
}
