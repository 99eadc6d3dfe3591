import { randomBytes, randomUUID } from "node:crypto";
import type { SignedIn } from "@stomp/contract/auth/endpoints";
import { DAY_MS, MINUTE_MS } from "@stomp/rules/time";
import { errors, jwtVerify, SignJWT } from "jose";
import type { Caller, ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { signedOut } from "../../http/errors";
import { keyedHash } from "../../keyedHash";
import { recheckAthletes } from "../../realtime/publish";
import type { Settings } from "../../settings";
import { stopSignedOutShares } from "../live/shares";

const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;
/** A sign-in that has not been used for this long ends. */
export const SESSION_IDLE_LIFE_MS = 180 * DAY_MS;

type SessionContext = Pick<ServerContext, "db" | "clock" | "settings">;

export async function startSession(
  context: SessionContext,
  userId: string,
  deviceName: string | null = null,
): Promise<SignedIn> {
  const { db, clock, settings } = context;
  const [sessionId, refreshToken] = [randomUUID(), randomBytes(32).toString("base64url")];
  await db
    .insertInto("session")
    .values({
      id: sessionId,
      userId,
      refreshTokenHash: hashOf(settings, refreshToken),
      deviceName,
      createdAtMs: clock.nowMs(),
      usedAtMs: clock.nowMs(),
    })
    .execute();
  return {
    userId,
    refreshToken,
    accessToken: await issueAccessToken(context, { userId, sessionId }),
  };
}

export async function refreshSession(
  context: SessionContext,
  refreshToken: string,
): Promise<string> {
  const { db, clock, settings } = context;
  const caller = await db
    .updateTable("session")
    .set({ usedAtMs: clock.nowMs() })
    .where("refreshTokenHash", "=", hashOf(settings, refreshToken))
    .where("usedAtMs", ">", clock.nowMs() - SESSION_IDLE_LIFE_MS)
    .returning(["userId", "id as sessionId"])
    .executeTakeFirst();
  if (!caller) throw signedOut();
  return issueAccessToken(context, caller);
}

export async function endSession(
  { db, settings }: SessionContext,
  refreshToken: string,
): Promise<void> {
  const ended = await db
    .deleteFrom("session")
    .where("refreshTokenHash", "=", hashOf(settings, refreshToken))
    .returning("userId")
    .executeTakeFirst();
  if (ended) await followSignOut(db, ended.userId);
}

/** Ends what a deleted session had going: its live share and its sockets. */
export async function followSignOut(db: Db, userId: string): Promise<void> {
  await stopSignedOutShares(db, userId);
  recheckAthletes(db, [userId]);
}

/** The session is looked up each time, so that signing out takes effect before the token expires. */
export async function findCaller(
  { db, clock, settings }: SessionContext,
  accessToken: string,
): Promise<Caller | null> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, signingKey(settings), {
      algorithms: ["HS256"],
      currentDate: new Date(clock.nowMs()),
      requiredClaims: ["sid", "exp"],
    });
    const caller = await db
      .selectFrom("session")
      .select(["userId", "id as sessionId"])
      .where("id", "=", payload.sid)
      .executeTakeFirst();
    return caller ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

function issueAccessToken(
  { clock, settings }: SessionContext,
  { userId, sessionId }: Caller,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(userId)
    .setIssuedAt(new Date(clock.nowMs()))
    .setExpirationTime(new Date(clock.nowMs() + ACCESS_TOKEN_LIFE_MS))
    .sign(signingKey(settings));
}

function signingKey(settings: Settings): Uint8Array {
  return Buffer.from(keyedHash(settings, "signingKey", "accessToken"), "base64url");
}

function hashOf(settings: Settings, refreshToken: string): string {
  return keyedHash(settings, "refreshToken", refreshToken);
}
