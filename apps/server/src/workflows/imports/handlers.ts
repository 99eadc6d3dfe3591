import { HOUR_MS } from "@stomp/rules/time";
import { listArchives, readArchiveReport } from "../../features/imports/archiveQueries";
import {
  authorisationUrl,
  connect,
  disconnect,
  listIntegrations,
} from "../../features/imports/integrations";
import { ApiError } from "../../http/errors";
import { signedIn } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { GrantRefusedError, ProviderDownError } from "../../services/imports/activityProvider";
import { fetchWorkouts } from "./fetchWorkouts";

/** All athletes share one allowance at the provider. */
const FETCHES: RateLimit = {
  name: "providerFetches",
  maxCount: 20,
  windowMs: HOUR_MS,
  message: "You can fetch at most 20 times an hour.",
};

export const importsHandlers = {
  list: signedIn.imports.list.handler(({ input, context: { db, userId } }) =>
    listArchives(db, userId, input.cursor),
  ),

  get: signedIn.imports.get.handler(({ input, context: { db, userId } }) =>
    readArchiveReport(db, userId, input),
  ),

  listIntegrations: signedIn.imports.listIntegrations.handler(async ({ context }) => ({
    items: await listIntegrations(context, context.userId),
  })),

  authorise: signedIn.imports.authorise.handler(({ input: { provider }, context }) => ({
    url: authorisationUrl(context, { userId: context.userId, provider }),
  })),

  connect: signedIn.imports.connect.handler(
    async ({ input: { provider, ...consent }, context }) => {
      await connect(context, { userId: context.userId, provider }, consent).catch(explainFailure);
      return {};
    },
  ),

  fetch: signedIn.imports.fetch.handler(async ({ input: { provider }, context }) => {
    await spendAllowance(context, FETCHES, context.userId);
    return {
      importedCount: await fetchWorkouts(context, { userId: context.userId, provider }).catch(
        explainFailure,
      ),
    };
  }),

  disconnect: signedIn.imports.disconnect.handler(async ({ input: { provider }, context }) => {
    await disconnect(context, { userId: context.userId, provider }).catch(explainFailure);
    return {};
  }),
};

function explainFailure(error: unknown): never {
  if (error instanceof GrantRefusedError) {
    throw new ApiError(409, "CONNECTION_EXPIRED", "The connection has expired. Connect again.");
  }
  if (error instanceof ProviderDownError) {
    throw new ApiError(424, "PROVIDER_DOWN", "The watch maker's service is not answering.", error);
  }
  throw error;
}
