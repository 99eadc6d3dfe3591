import { oc } from "@orpc/contract";
import * as z from "zod";
import { byId, done, id, integerIn, pageOf, pageQuery, text } from "../common";

export const PARTNER_REWARD_CENTS = { min: 1, max: 100_000 };

const creditReason = z.enum(["welcome", "referral", "partner", "order", "orderCancelled"]);
export type CreditReason = z.infer<typeof creditReason>;

const partnerState = z.enum(["applied", "approved", "declined"]);
export type PartnerState = z.infer<typeof partnerState>;

export const partnerApplication = z.object({ name: text(80).min(1), pitch: text(1000).min(1) });
export type PartnerApplication = z.infer<typeof partnerApplication>;

export const partnerTerms = z.object({
  rewardCents: integerIn(PARTNER_REWARD_CENTS),
});

/** A code and what it has brought, as counts alone. */
const codeReport = z.object({
  code: z.string(),
  currency: z.string(),
  rewardCents: z.int(),
  welcomeCents: z.int(),
  signUpCount: z.int(),
  conversionCount: z.int(),
  earnedCents: z.int(),
});
export type CodeReport = z.infer<typeof codeReport>;

export const creditsEndpoints = {
  getBalance: oc
    .route({ method: "GET", path: "/credits" })
    .output(z.object({ balanceCents: z.int(), currency: z.string() })),
  listEntries: oc
    .route({ method: "GET", path: "/credits/entries" })
    .input(pageQuery)
    .output(
      pageOf(z.object({ id, amountCents: z.int(), reason: creditReason, createdAtMs: z.int() })),
    ),
  getReferral: oc.route({ method: "GET", path: "/referral" }).output(
    codeReport.extend({
      /** How the athlete's own welcome reward stands. */
      welcome: z.enum(["open", "entered", "closed"]),
    }),
  ),
  enterCode: oc
    .route({ method: "POST", path: "/referral" })
    .input(z.object({ code: text(40).min(1) }))
    .output(done),
  getPartnership: oc
    .route({ method: "GET", path: "/partnership" })
    .output(z.object({ state: partnerState.nullable(), report: codeReport.nullable() })),
  applyAsPartner: oc
    .route({ method: "POST", path: "/partnership" })
    .input(partnerApplication)
    .output(done),
  listApplications: oc
    .route({ method: "GET", path: "/organiser/partners" })
    .input(pageQuery)
    .output(pageOf(partnerApplication.extend({ id, appliedAtMs: z.int(), currency: z.string() }))),
  approve: oc
    .route({ method: "POST", path: "/organiser/partners/{id}/approve" })
    .input(partnerTerms.extend({ id }))
    .output(done),
  decline: oc
    .route({ method: "POST", path: "/organiser/partners/{id}/decline" })
    .input(byId)
    .output(done),
};
