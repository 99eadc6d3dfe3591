import type { BillingStoreName } from "@stomp/contract/subscription/endpoints";
import type { Subscription } from "@stomp/rules/subscription/subscription";
import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type SubscriptionTables = {
  /** A subscription bought in an app store, as that store last described it. */
  purchase: {
    store: BillingStoreName;
    id: string;
    userId: string;
    state: Subscription["state"];
    endsAtMs: number;
    willRenew: Flag;
    checkedAtMs: number;
  };
};

export const subscriptionExports: ExportRules<SubscriptionTables> = {
  purchase: { ownedBy: ["userId"], omit: ["id"] },
};
