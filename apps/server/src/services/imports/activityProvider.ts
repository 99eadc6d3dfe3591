import type { Workout } from "@stomp/rules/imports/workout";
import { SECOND_MS } from "@stomp/rules/time";
import * as z from "zod";

const TIMEOUT_MS = 8 * SECOND_MS;

export type Tokens = { accessToken: string; refreshToken: string; lifeS: number };
export type Period = { fromMs: number; toMs: number };

/** A watch maker's cloud, reached through OAuth. It either lists its workouts or pushes them to us. */
export interface ActivityProvider {
  authorisationUrl(request: { state: string; redirectUri: string; codeChallenge: string }): string;
  exchangeCode(grant: { code: string; redirectUri: string; codeVerifier: string }): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens>;
  /** Withdraws the athlete's consent at the provider. */
  revoke(accessToken: string): Promise<void>;
  listWorkouts?(
    accessToken: string,
    period: Period,
  ): Promise<{ id: string; load(): Promise<Workout> }[]>;
  push?: {
    /** The last part of the address that the provider posts to. */
    secret: string;
    readAccountId(accessToken: string): Promise<string>;
    requestHistory(accessToken: string, period: Period): Promise<void>;
  };
}

export type ProviderSettings = {
  clientId: string;
  clientSecret: string;
  urls: { consent: string; tokens: string; api: string };
  fetch(request: Request): Response | Promise<Response>;
};

/** The provider does not accept the code or the token. Asking again will not help. */
export class GrantRefusedError extends Error {}

/** The provider gave no usable answer. */
export class ProviderDownError extends Error {}

type Call = { method?: string; bearer?: string; form?: Record<string, string>; json?: object };

export async function callProvider(
  settings: ProviderSettings,
  url: string,
  { method, bearer, form, json }: Call,
): Promise<Response> {
  const request = new Request(url, {
    method,
    headers: {
      accept: "application/json",
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      ...(json && { "content-type": "application/json" }),
    },
    body: form ? new URLSearchParams(form) : JSON.stringify(json),
    redirect: "error",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const response = await Promise.resolve(settings.fetch(request)).catch((cause) => {
    throw new ProviderDownError("The provider did not answer.", { cause });
  });
  if (response.ok) return response;
  // OAuth refuses a spent code or refresh token with 400.
  const isRefusal = response.status === 401 || (form && response.status === 400);
  const Failure = isRefusal ? GrantRefusedError : ProviderDownError;
  throw new Failure(`The provider answered ${response.status}.`);
}

const tokenReply = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});

export async function requestTokens(
  settings: ProviderSettings,
  url: string,
  { bearer, form }: Call,
): Promise<Tokens> {
  const client = { client_id: settings.clientId, client_secret: settings.clientSecret };
  const response = await callProvider(settings, url, {
    method: "POST",
    bearer,
    form: { ...client, ...form },
  });
  const reply = tokenReply.parse(await response.json());
  return {
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token,
    lifeS: reply.expires_in,
  };
}
