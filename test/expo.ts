import { execFile } from "node:child_process";
import { promisify } from "node:util";

const OFFLINE = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  CI: "1",
};

export async function runExpo(project: string, command: string[], settings = {}) {
  const env = { ...process.env, ...OFFLINE, NODE_ENV: "production", ...settings };
  await promisify(execFile)("npx", ["expo", ...command], { cwd: project, env, maxBuffer: 2 ** 26 });
}
