import { readFileSync } from "node:fs";
import { setTimeout } from "node:timers/promises";
import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment as AppleEnvironment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from "@apple/app-store-server-library";
import { MONTHLY_PRODUCT_ID } from "@stomp/contract/subscription/endpoints";
import { SECOND_MS } from "@stomp/rules/time";
import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";
import type { BillingStore, StorePurchase } from "./billingStore";

const TIMEOUT_MS = 8 * SECOND_MS;

const STATES: Record<number, StorePurchase["state"]> = {
  [Status.ACTIVE]: "active",
  [Status.BILLING_GRACE_PERIOD]: "grace",
};

const notificationBody = z.object({ signedPayload: z.string() });

/** One of Apple's environments. The settings choose them, never a receipt. */
type Connection = {
  verifier: SignedDataVerifier;
  client: Pick<AppStoreServerAPIClient, "getAllSubscriptionStatuses">;
};

export function createAppStore(environment: Environment): BillingStore | null {
  const values = readOptionalVariables(environment, {
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: z.coerce.number().int(),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_KEY_FILE: z.string(),
    APP_STORE_ROOT_FILES: z.string(),
    APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
  });
  if (!values) return null;

  const key = readFileSync(values.APP_STORE_KEY_FILE, "utf8");
  const roots = values.APP_STORE_ROOT_FILES.split(",").map((path) => readFileSync(path.trim()));
  const connect = (to: AppleEnvironment): Connection => ({
    verifier: new SignedDataVerifier(
      roots,
      true,
      to,
      values.APP_STORE_BUNDLE_ID,
      values.APP_STORE_APP_ID,
    ),
    client: new AppStoreServerAPIClient(
      key,
      values.APP_STORE_KEY_ID,
      values.APP_STORE_ISSUER_ID,
      values.APP_STORE_BUNDLE_ID,
      to,
    ),
  });
  const sandbox = values.APP_STORE_ACCEPT_SANDBOX ? [connect(AppleEnvironment.SANDBOX)] : [];
  return appStoreOn([connect(AppleEnvironment.PRODUCTION), ...sandbox]);
}

export function appStoreOn(connections: Connection[], timeoutMs = TIMEOUT_MS): BillingStore {
  /** One that fails does not keep the next from being asked: production refuses an app until its release. */
  async function firstAnswer<Answer>(
    ask: (connection: Connection) => Promise<Answer>,
  ): Promise<Answer | null> {
    const failures: unknown[] = [];
    for (const connection of connections) {
      try {
        return await ask(connection);
      } catch (error) {
        if (!isUnknownToApple(error)) failures.push(error);
      }
    }
    if (failures.length > 0) throw failures[0];
    return null;
  }

  return {
    async purchaseIdOf(receipt) {
      const transaction = await firstAnswer(({ verifier }) =>
        verifier.verifyAndDecodeTransaction(receipt),
      );
      return transaction?.originalTransactionId ?? null;
    },

    readPurchase: (purchaseId) =>
      firstAnswer(async ({ client, verifier }) => {
        const { data = [] } = await Promise.race([
          client.getAllSubscriptionStatuses(purchaseId),
          failAfter(timeoutMs),
        ]);
        const latest = data
          .flatMap((group) => group.lastTransactions ?? [])
          .find((item) => item.originalTransactionId === purchaseId);
        return latest ? purchaseOf(verifier, latest) : null;
      }),

    async readNotification(request) {
      const body = notificationBody.safeParse(await request.json().catch(() => null)).data;
      if (!body) return null;
      return firstAnswer(async ({ verifier }) => {
        const { data } = await verifier.verifyAndDecodeNotification(body.signedPayload);
        if (!data?.signedTransactionInfo) return { purchaseId: null };
        const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
        return { purchaseId: transaction.originalTransactionId ?? null };
      });
    },
  };
}

async function purchaseOf(
  verifier: SignedDataVerifier,
  {
    status = Status.EXPIRED,
    signedTransactionInfo = "",
    signedRenewalInfo = "",
  }: LastTransactionsItem,
): Promise<StorePurchase | null> {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  if (transaction.productId !== MONTHLY_PRODUCT_ID) return null;

  const state = STATES[status] ?? "expired";
  return {
    state,
    endsAtMs: (state === "grace" ? renewal.gracePeriodExpiresDate : transaction.expiresDate) ?? 0,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    accountId: transaction.appAccountToken?.toLowerCase() ?? null,
    isPaid: transaction.environment === AppleEnvironment.PRODUCTION && transaction.price !== 0,
    replacesId: null,
  };
}

/** Apple's client has no time limit, and takes no signal. */
async function failAfter(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new Error("Apple did not answer.");
}

function isUnknownToApple(error: unknown): boolean {
  if (error instanceof APIException) return error.httpStatusCode === 404;
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}
