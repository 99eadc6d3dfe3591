import type { CreditReason, PartnerState } from "@stomp/contract/credits/endpoints";
import type { ExportRules } from "../exportRule";

export type CreditsTables = {
  /** The ledger. Rows are only ever added, and a balance is their sum. */
  creditEntry: {
    id: string;
    userId: string;
    amountCents: number;
    reason: CreditReason;
    createdAtMs: number;
  };
  /** Only a partner's code has a reward of its own. */
  referralCode: {
    code: string;
    userId: string;
    kind: "referral" | "partner";
    rewardCents: number | null;
  };
  /** The code that a newcomer entered, which is null once its owner has left. */
  referral: { userId: string; code: string | null; rewardedAtMs: number | null };
  partner: {
    id: string;
    userId: string;
    name: string;
    pitch: string;
    state: PartnerState;
    appliedAtMs: number;
  };
};

export const creditsExports: ExportRules<CreditsTables> = {
  creditEntry: { ownedBy: ["userId"] },
  referralCode: { ownedBy: ["userId"] },
  referral: { ownedBy: ["userId"] },
  partner: { ownedBy: ["userId"] },
};
