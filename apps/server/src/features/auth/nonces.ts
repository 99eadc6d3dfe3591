import { randomBytes } from "node:crypto";
import { HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import type { RequestContext } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { keyedHash } from "../../keyedHash";

const NONCE_LIFE_MS = 10 * MINUTE_MS;

const NONCES_PER_NETWORK: RateLimit = {
  name: "noncesPerNetwork",
  maxCount: 300,
  windowMs: HOUR_MS,
  message: "One network can start at most 300 sign-ins an hour.",
};

export async function issueNonce(context: RequestContext): Promise<string> {
  const { db, clock, settings } = context;
  await spendAllowance(context, NONCES_PER_NETWORK, context.ipAddress);
  const nonce = randomBytes(32).toString("base64url");
  await db
    .insertInto("nonce")
    .values({
      hash: keyedHash(settings, "nonce", nonce),
      expiresAtMs: clock.nowMs() + NONCE_LIFE_MS,
    })
    .execute();
  return nonce;
}

/** True once, for a nonce that this server issued lately. */
export async function spendNonce(
  { db, clock, settings }: ServerContext,
  nonce: string,
): Promise<boolean> {
  const spent = await db
    .deleteFrom("nonce")
    .where("hash", "=", keyedHash(settings, "nonce", nonce))
    .where("expiresAtMs", ">", clock.nowMs())
    .returning("hash")
    .executeTakeFirst();
  return spent !== undefined;
}

/** True the first time that a token is seen. */
export async function spendToken(
  { db, settings }: ServerContext,
  token: string,
  expiresAtMs: number,
): Promise<boolean> {
  const spent = await db
    .insertInto("spentToken")
    .values({ hash: keyedHash(settings, "spentToken", token), expiresAtMs })
    .onConflict((conflict) => conflict.doNothing())
    .returning("hash")
    .executeTakeFirst();
  return spent !== undefined;
}
