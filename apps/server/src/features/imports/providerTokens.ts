import type { Provider } from "@stomp/contract/imports/schemas";
import { DAY_MS, MINUTE_MS } from "@stomp/rules/time";
import { EncryptJWT, jwtDecrypt } from "jose";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { notFound } from "../../http/errors";
import { keyedHash } from "../../keyedHash";
import {
  GrantRefusedError,
  type ActivityProvider,
  type Tokens,
} from "../../services/imports/activityProvider";

const RENEW_EARLY_MS = 10 * MINUTE_MS;
/** Zepp's documentation gives a token's life now as a duration and now as a date. */
const MAX_TRUSTED_LIFE_MS = DAY_MS / 2;

export type Link = { userId: string; provider: Provider };
type StoredTokens = { accessToken: string; refreshToken: string; renewAtMs: number };

export function serviceOf(
  { activityProviders }: ServerContext,
  provider: Provider,
): ActivityProvider {
  const service = activityProviders[provider];
  if (!service) throw notFound("integration");
  return service;
}

export function findIntegration(db: Db, { userId, provider }: Link) {
  return db
    .selectFrom("integration")
    .selectAll()
    .where("userId", "=", userId)
    .where("provider", "=", provider)
    .executeTakeFirst();
}

export function updateIntegration(db: Db, { userId, provider }: Link) {
  return db
    .updateTable("integration")
    .where("userId", "=", userId)
    .where("provider", "=", provider);
}

export function sealTokens(
  context: ServerContext,
  link: Link,
  { lifeS, ...tokens }: Tokens,
): Promise<string> {
  const renewAtMs =
    context.clock.nowMs() + Math.min(lifeS * 1000, MAX_TRUSTED_LIFE_MS) - RENEW_EARLY_MS;
  return new EncryptJWT({ ...tokens, renewAtMs } satisfies StoredTokens)
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(keyOf(context, link));
}

/** Renews the token when it is due. If that is refused, the link is marked as expired. */
export async function readAccessToken(context: ServerContext, link: Link): Promise<string> {
  const sealed = (await findIntegration(context.db, link))?.sealedTokens;
  if (!sealed) throw new GrantRefusedError("There are no tokens.");
  try {
    const stored = await unsealTokens(context, link, sealed);
    if (context.clock.nowMs() < stored.renewAtMs) return stored.accessToken;

    const tokens = await serviceOf(context, link.provider).refresh(stored.refreshToken);
    const sealedTokens = await sealTokens(context, link, tokens);
    await updateIntegration(context.db, link).set({ sealedTokens }).execute();
    return tokens.accessToken;
  } catch (error) {
    if (error instanceof GrantRefusedError) {
      // A refresh token works once, so another request may just have stored its successor.
      await updateIntegration(context.db, link)
        .set({ sealedTokens: null })
        .where("sealedTokens", "=", sealed)
        .execute();
    }
    throw error;
  }
}

async function unsealTokens(
  context: ServerContext,
  link: Link,
  sealed: string,
): Promise<StoredTokens> {
  try {
    return (await jwtDecrypt<StoredTokens>(sealed, keyOf(context, link))).payload;
  } catch (cause) {
    throw new GrantRefusedError("The tokens were sealed with another secret.", { cause });
  }
}

function keyOf({ settings }: ServerContext, { userId, provider }: Link): Uint8Array {
  return Buffer.from(keyedHash(settings, "providerTokens", `${userId} ${provider}`), "base64url");
}
