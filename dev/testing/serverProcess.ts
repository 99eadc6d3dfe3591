import { execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import type { SignedIn } from "@stomp/contract/auth/endpoints";
import { openDatabase } from "@stomp/server/db/open";
import { createLogger } from "@stomp/server/services/logger";
import { readSettings } from "@stomp/server/settings";
import { onTestFinished } from "vitest";
import { createApiClient } from "../server/apiClient";
import { startMailbox } from "../server/mailbox";

const LOAD_TYPESCRIPT = ["--import", "tsx"];
const LOG_PEAK_MEMORY = ["--import", new URL("./logPeakMemory.mjs", import.meta.url).href];

export async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), "stomp-test-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for the production entries, which run as real processes on the real clock. */
export async function newInstallation(settings: Record<string, string | undefined> = {}) {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const environment = {
    SESSION_SECRET: randomUUID(),
    PUBLIC_URL: "https://stomp.example",
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: "stomp@example.com",
    PORT: "0",
    DATA_DIR: await temporaryFolder(),
    ...settings,
  };

  async function start(changes = {}) {
    const child = spawn(
      process.execPath,
      [...LOAD_TYPESCRIPT, ...LOG_PEAK_MEMORY, "apps/server/src/main.ts"],
      {
        env: { ...environment, ...changes },
        stdio: ["ignore", "pipe", "inherit"],
      },
    );
    const exited = once(child, "close").then(([code]) => code);
    async function stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exited;
    }
    onTestFinished(() => stop("SIGKILL"));

    const log = [];
    const lines = createInterface(child.stdout).on("line", (line) => log.push(JSON.parse(line)));
    await once(lines, "line");
    const url = `http://127.0.0.1:${log[0].port}`;

    function as(tokens: SignedIn) {
      function send(request: Request) {
        request.headers.set("authorization", `Bearer ${tokens.accessToken}`);
        return fetch(request);
      }
      return {
        id: tokens.userId,
        tokens,
        api: createApiClient(url, send),
        fetch: (path: string, init?: RequestInit) => send(new Request(url + path, init)),
      };
    }

    async function signIn(email = `${randomUUID()}@example.com`) {
      const { auth } = createApiClient(url, fetch);
      await auth.startEmail({ email });
      return as(await auth.verifyEmail({ email, code: mailbox.mails[0].text.match(/\d{6}/)[0] }));
    }
    /** Stops the server, and gives the most memory that it ever held: heaps, buffers and libraries. */
    async function measurePeakMb(): Promise<number> {
      await stop("SIGTERM");
      return log.findLast((line) => "peakResidentMb" in line).peakResidentMb;
    }

    return { url, port: log[0].port, log, as, signIn, stop, measurePeakMb };
  }

  const admin = (command: string[], changes = {}) =>
    promisify(execFile)(
      process.execPath,
      [...LOAD_TYPESCRIPT, "apps/server/src/admin.ts", ...command],
      {
        env: { ...environment, ...changes },
      },
    );

  async function openOwnDatabase() {
    const db = await openDatabase(readSettings(environment), createLogger("silent"));
    onTestFinished(() => db.destroy());
    return db;
  }
  return { start, admin, openDatabase: openOwnDatabase };
}
