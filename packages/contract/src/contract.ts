import type { ContractRouterClient, InferContractRouterOutputs } from "@orpc/contract";
import { accountEndpoints } from "./account/endpoints";
import { activitiesEndpoints } from "./activities/endpoints";
import { authEndpoints } from "./auth/endpoints";
import { championshipsEndpoints } from "./championships/endpoints";
import { creditsEndpoints } from "./credits/endpoints";
import { importsEndpoints } from "./imports/endpoints";
import { liveEndpoints } from "./live/endpoints";
import { messagesEndpoints } from "./messages/endpoints";
import { notificationsEndpoints } from "./notifications/endpoints";
import { paymentsEndpoints } from "./payments/endpoints";
import { plansEndpoints } from "./plans/endpoints";
import { professionalsEndpoints } from "./professionals/endpoints";
import { progressEndpoints } from "./progress/endpoints";
import { rankingsEndpoints } from "./rankings/endpoints";
import { routesEndpoints } from "./routes/endpoints";
import { socialEndpoints } from "./social/endpoints";
import { storeEndpoints } from "./store/endpoints";
import { subscriptionEndpoints } from "./subscription/endpoints";
import { supportEndpoints } from "./support/endpoints";
import { syncEndpoints } from "./sync/endpoints";
import { territoryEndpoints } from "./territory/endpoints";

export const contract = {
  account: accountEndpoints,
  activities: activitiesEndpoints,
  auth: authEndpoints,
  championships: championshipsEndpoints,
  credits: creditsEndpoints,
  imports: importsEndpoints,
  live: liveEndpoints,
  messages: messagesEndpoints,
  notifications: notificationsEndpoints,
  payments: paymentsEndpoints,
  plans: plansEndpoints,
  professionals: professionalsEndpoints,
  progress: progressEndpoints,
  rankings: rankingsEndpoints,
  routes: routesEndpoints,
  social: socialEndpoints,
  store: storeEndpoints,
  subscription: subscriptionEndpoints,
  support: supportEndpoints,
  sync: syncEndpoints,
  territory: territoryEndpoints,
};

export type ApiClient = ContractRouterClient<typeof contract>;

/** What each endpoint returns, such as `Replies["account"]["get"]`. */
export type Replies = InferContractRouterOutputs<typeof contract>;
