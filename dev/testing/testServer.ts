import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Consents, Role } from "@stomp/contract/account/schemas";
import type { Track } from "@stomp/rules/recording/track";
import { encodeTrack } from "@stomp/rules/recording/trackFormat";
import { seededRandom } from "@stomp/rules/seededRandom";
import { START_MS } from "@stomp/rules/testing/tracks";
import { HOUR_MS } from "@stomp/rules/time";
import { inTransaction } from "@stomp/server/db/transaction";
import { grantRole } from "@stomp/server/features/account/roles";
import { createServer } from "@stomp/server/server";
import { createLogger } from "@stomp/server/services/logger";
import type { Mail } from "@stomp/server/services/mailer";
import type { Services } from "@stomp/server/services/services";
import { readSettings } from "@stomp/server/settings";
import { Hono } from "hono";
import { onTestFailed, onTestFinished } from "vitest";
import { createStoppedClock } from "../movableClock";
import { createApiClient } from "../server/apiClient";
import { signedInFetch } from "../server/signedInFetch";
import { createServiceStandIns } from "../server/standIns/standIns";
import { createTestDatabaseUrl } from "./testDatabase";

type NewAthlete = { email?: string; consents?: Partial<Consents>; role?: Role };

/**
 * The whole server on a fresh real database, stopped when the test ends. Its clock stands still,
 * eight hours after the time at which built tracks start.
 */
export async function startTestServer(overrides: Partial<Services> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "stomp-test-"));
  onTestFinished(() => rm(dataDir, { recursive: true, force: true }));
  const settings = readSettings({
    SESSION_SECRET: randomUUID(),
    PUBLIC_URL: "https://stomp.example",
    PORT: "0",
    DATA_DIR: dataDir,
    DATABASE_URL: await createTestDatabaseUrl(),
  });

  const clock = createStoppedClock(START_MS + 8 * HOUR_MS);
  const mails: Mail[] = [];
  const logLines: string[] = [];
  const loggedErrors = () => logLines.filter((line) => line.includes('"error"'));
  onTestFailed(() => console.error(loggedErrors().join("")));
  const services = {
    ...createServiceStandIns({ clock, controls: new Hono() }),
    clock,
    random: seededRandom(1),
    logger: createLogger("info", { write: (line) => logLines.push(line) }),
    mailer: { send: async (mail: Mail) => void mails.push(mail) },
    ...overrides,
  };
  const server = await createServer(settings, services);
  onTestFinished(server.close);

  const url = `http://127.0.0.1:${server.port}`;
  const api = createApiClient(url, fetch);
  const codeSentTo = (email: string) =>
    mails.findLast(({ to }) => to === email)!.text.match(/\d{6}/)![0];

  async function signIn({
    email = `${randomUUID()}@example.com`,
    consents,
    role,
  }: NewAthlete = {}) {
    await api.auth.startEmail({ email });
    const tokens = await api.auth.verifyEmail({ email, code: codeSentTo(email) });
    const send = signedInFetch(server, tokens);
    const ownApi = createApiClient(url, send);
    if (consents) await ownApi.account.setConsents({ changes: consents, seenVersion: 0 });
    if (role) await inTransaction(server.context.db, (db) => grantRole(db, tokens.userId, role));
    return {
      id: tokens.userId,
      email,
      tokens,
      api: ownApi,
      fetch: (path: string, init?: RequestInit) => send(new Request(url + path, init)),
      upload: (track: Track, fields = {}) =>
        ownApi.activities.save({ ...uploadOf(track), ...fields }),
    };
  }

  return {
    ...server,
    db: server.context.db,
    url,
    api,
    services,
    clock,
    mails,
    logLines,
    loggedErrors,
    codeSentTo,
    signIn,
  };
}

export function uploadOf(track: Track) {
  return {
    id: randomUUID(),
    sport: "run" as const,
    track: Buffer.from(encodeTrack(track)).toString("base64"),
  };
}
