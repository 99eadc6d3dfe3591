import { join } from "node:path";
import { concurrently } from "concurrently";
import { DEV_PORTS } from "./ports";

const { server, metro, preview } = DEV_PORTS;

// Expo needs no account, telemetry or downloads to serve this project.
const env = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};
const folder = (name: string) => join(import.meta.dirname, name);

console.log(`
  Preview             http://localhost:${preview}
  Server              http://localhost:${server}
  Metro for a phone   http://localhost:${metro}
`);

const { result } = concurrently(
  [
    { name: "server", command: "tsx watch --clear-screen=false main.ts", cwd: folder("server") },
    {
      name: "preview",
      command: `expo start --localhost --port ${preview}`,
      cwd: folder("preview"),
      env,
    },
    {
      name: "phone",
      command: `expo start --dev-client --port ${metro}`,
      cwd: folder("phone"),
      env,
    },
  ],
  { killOthersOn: ["failure"] },
);
result.catch(() => (process.exitCode = 1));
