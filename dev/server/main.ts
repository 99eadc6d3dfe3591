import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { serve } from "@hono/node-server";
import { createServer } from "@stomp/server/server";
import { createLogger } from "@stomp/server/services/logger";
import { createSmtpMailer } from "@stomp/server/services/mailer";
import { readSettings } from "@stomp/server/settings";
import { createMovableClock } from "../movableClock";
import { DEV_PORTS } from "../ports";
import { buildTown } from "../town/buildTown";
import { addServerControls, createControls } from "./controls";
import { startMailbox } from "./mailbox";
import { createServiceStandIns } from "./standIns/standIns";

const { values: options } = parseArgs({
  options: {
    data: { type: "string", default: join(import.meta.dirname, "../data") },
    port: { type: "string", default: String(DEV_PORTS.server) },
    "controls-port": { type: "string", default: String(DEV_PORTS.controls) },
    "no-town": { type: "boolean", default: false },
  },
});

// The clock is kept across restarts, or replayed runs would then lie in the future.
const stateFile = join(options.data, "dev-state.json");
const isFirstStart = !existsSync(stateFile);
const state: { secret: string; clockOffsetMs: number } = isFirstStart
  ? { secret: randomBytes(32).toString("hex"), clockOffsetMs: 0 }
  : JSON.parse(readFileSync(stateFile, "utf8"));
const clock = createMovableClock(state.clockOffsetMs);
const saveState = () =>
  writeFileSync(stateFile, JSON.stringify({ ...state, clockOffsetMs: clock.offsetMs }));
mkdirSync(options.data, { recursive: true });
saveState();

const mailbox = await startMailbox(({ to, text }) =>
  console.log(`Mail to ${to}: ${text.split("\n")[0]}`),
);
const controls = createControls();
const settings = readSettings({
  SESSION_SECRET: state.secret,
  PUBLIC_URL: `http://localhost:${options.port}`,
  HOST: process.env.HOST,
  PORT: options.port,
  DATA_DIR: options.data,
});
const server = await createServer(settings, {
  ...createServiceStandIns({ clock, controls }),
  clock,
  random: Math.random,
  logger: createLogger("warn", process.stderr),
  mailer: createSmtpMailer({ SMTP_URL: mailbox.smtpUrl, MAIL_FROM: "stomp@example.com" }),
});
if (isFirstStart && !options["no-town"]) await buildTown(server);

addServerControls(controls, { server, clock, mailbox, onClockMoved: saveState });
serve(
  { fetch: controls.fetch, hostname: "127.0.0.1", port: Number(options["controls-port"]) },
  ({ port }) => {
    const addresses = {
      serverUrl: `http://127.0.0.1:${server.port}`,
      controlsUrl: `http://127.0.0.1:${port}`,
    };
    console.log(`The dev server is ready at ${addresses.serverUrl}`);
    process.send?.(addresses);
  },
);
process.on("disconnect", () => process.exit());
