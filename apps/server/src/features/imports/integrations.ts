import { createHash, randomUUID } from "node:crypto";
import { PROVIDERS, type Integration } from "@stomp/contract/imports/schemas";
import { DAY_MS, MINUTE_MS } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import { inTransaction } from "../../db/transaction";
import { keyedHash } from "../../keyedHash";
import { GrantRefusedError, type Period } from "../../services/imports/activityProvider";
import { readAccessToken, sealTokens, serviceOf, type Link } from "./providerTokens";

export const CALLBACK_PATH = "/integrations/callback";
const CONSENT_LIFE_MS = 15 * MINUTE_MS;
/** As far back as Garmin reaches, and as far as an activity can win cells. */
const HISTORY_MS = 30 * DAY_MS;

export async function listIntegrations(
  { db, activityProviders }: ServerContext,
  userId: string,
): Promise<Integration[]> {
  const rows = await db
    .selectFrom("integration")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
  return PROVIDERS.flatMap((provider): Integration[] => {
    const service = activityProviders[provider];
    if (!service) return [];
    const canFetch = service.listWorkouts !== undefined;
    const row = rows.find((each) => each.provider === provider);
    if (!row) return [{ provider, canFetch, state: "off", syncedAtMs: null }];
    return [
      {
        provider,
        canFetch,
        state: row.sealedTokens ? "connected" : "expired",
        syncedAtMs: row.syncedAtMs,
      },
    ];
  });
}

export function authorisationUrl(context: ServerContext, link: Link): string {
  const state = signState(
    context,
    link,
    `${context.clock.nowMs() + CONSENT_LIFE_MS}_${randomUUID()}`,
  );
  return serviceOf(context, link.provider).authorisationUrl({
    state,
    redirectUri: context.settings.publicUrl + CALLBACK_PATH,
    codeChallenge: createHash("sha256").update(verifierOf(context, state)).digest("base64url"),
  });
}

export async function connect(
  context: ServerContext,
  link: Link,
  { code, state }: { code: string; state: string },
): Promise<void> {
  const { clock, logger, settings } = context;
  const service = serviceOf(context, link.provider);
  checkState(context, link, state);
  const redirectUri = settings.publicUrl + CALLBACK_PATH;
  const tokens = await service.exchangeCode({
    code,
    redirectUri,
    codeVerifier: verifierOf(context, state),
  });
  const accountId = (await service.push?.readAccountId(tokens.accessToken)) ?? null;
  const sealedTokens = await sealTokens(context, link, tokens);

  await inTransaction(context.db, async (db) => {
    // A provider's account feeds one athlete: the one who connected it last.
    await db
      .deleteFrom("integration")
      .where("provider", "=", link.provider)
      .where((row) => row.or([row("userId", "=", link.userId), row("accountId", "=", accountId)]))
      .execute();
    await db
      .insertInto("integration")
      .values({ ...link, accountId, sealedTokens, dueAtMs: 0 })
      .execute();
  });
  await service.push
    ?.requestHistory(tokens.accessToken, historyPeriod(clock.nowMs()))
    .catch((error) => logger.warn({ error }, "history not requested"));
}

export async function disconnect(context: ServerContext, link: Link): Promise<void> {
  const service = context.activityProviders[link.provider];
  try {
    await service?.revoke(await readAccessToken(context, link));
  } catch (error) {
    // A provider that refuses our tokens has ended the link already.
    if (!(error instanceof GrantRefusedError)) throw error;
  }
  await context.db
    .deleteFrom("integration")
    .where("userId", "=", link.userId)
    .where("provider", "=", link.provider)
    .execute();
}

export function historyPeriod(nowMs: number): Period {
  return { fromMs: nowMs - HISTORY_MS, toMs: nowMs };
}

/** The state is bound to the athlete, so nobody can slip their own consent into another's account. */
function signState(
  { settings }: ServerContext,
  { userId, provider }: Link,
  attempt: string,
): string {
  return `${attempt}.${keyedHash(settings, "consentState", `${userId} ${provider} ${attempt}`)}`;
}

function checkState(context: ServerContext, link: Link, state: string): void {
  const [attempt = ""] = state.split(".");
  const expiresAtMs = Number.parseInt(attempt);
  if (state !== signState(context, link, attempt) || context.clock.nowMs() >= expiresAtMs) {
    throw new GrantRefusedError("The state is not ours, or is too old.");
  }
}

function verifierOf({ settings }: ServerContext, state: string): string {
  return keyedHash(settings, "codeVerifier", state);
}
