import { createHmac } from "node:crypto";
import type { Settings } from "./settings";

/** Without the server's secret, a copy of the database does not let short values be guessed. */
export function keyedHash({ sessionSecret }: Settings, purpose: string, value: string): string {
  return createHmac("sha256", sessionSecret).update(`${purpose}\n${value}`).digest("base64url");
}
