import { oc } from "@orpc/contract";
import * as z from "zod";
import { byId, done, id, pageById, pageOf, pageQuery } from "../common";
import { payment } from "../payments/endpoints";
import { reviewEndpoints, statement } from "./reviews";
import {
  announcement,
  championshipDetail,
  championshipDraft,
  championshipFilter,
  championshipSummary,
  eligibility,
  judgedActivity,
  prizeClaim,
  proofCode,
  receivedClaim,
  result,
  standing,
  teamResult,
  weighIn,
} from "./schemas";
import { teamEndpoints } from "./teams";

const organiserEndpoints = {
  list: oc
    .route({ method: "GET", path: "/organiser/championships" })
    .input(pageQuery)
    .output(pageOf(championshipSummary)),
  /** Null where the server takes no payments. */
  getFeeCurrency: oc
    .route({ method: "GET", path: "/organiser/fee-currency" })
    .output(z.object({ currency: z.string().nullable() })),
  save: oc
    .route({ method: "PUT", path: "/organiser/championships/{id}" })
    .input(championshipDraft)
    .output(done),
  deleteDraft: oc
    .route({ method: "DELETE", path: "/organiser/championships/{id}" })
    .input(byId)
    .output(done),
  publish: oc
    .route({ method: "POST", path: "/organiser/championships/{id}/publish" })
    .input(byId)
    .output(done),
  announce: oc
    .route({ method: "POST", path: "/organiser/championships/{id}/announcements" })
    .input(announcement.extend({ id }))
    .output(done),
  /** Refunds every fee. */
  cancel: oc
    .route({ method: "POST", path: "/organiser/championships/{id}/cancel" })
    .input(byId)
    .output(done),
  close: oc
    .route({ method: "POST", path: "/organiser/championships/{id}/close" })
    .input(byId)
    .output(done),
  exportResults: oc
    .route({ method: "GET", path: "/organiser/championships/{id}/results" })
    .input(byId)
    .output(z.object({ csv: z.string() })),
  listClaims: oc
    .route({ method: "GET", path: "/organiser/championships/{id}/claims" })
    .input(pageById)
    .output(pageOf(receivedClaim)),
};

export const championshipsEndpoints = {
  list: oc
    .route({ method: "GET", path: "/championships" })
    .input(pageQuery.extend(championshipFilter.shape))
    .output(pageOf(championshipSummary)),
  get: oc
    .route({ method: "GET", path: "/championships/{id}" })
    .input(byId)
    .output(championshipDetail),
  listStandings: oc
    .route({ method: "GET", path: "/championships/{id}/standings" })
    .input(pageById)
    .output(pageOf(standing.extend({ position: z.int() }))),
  getTeamResult: oc
    .route({ method: "GET", path: "/championships/{id}/teams/{teamId}" })
    .input(byId.extend({ teamId: id }))
    .output(teamResult),
  join: oc
    .route({ method: "PUT", path: "/championships/{id}/entry" })
    .input(byId.extend({ eligibility: eligibility.optional() }))
    .output(done),
  withdraw: oc
    .route({ method: "DELETE", path: "/championships/{id}/entry" })
    .input(byId)
    .output(done),
  pay: oc
    .route({ method: "POST", path: "/championships/{id}/entry/payment" })
    .input(byId)
    .output(payment),
  listActivities: oc
    .route({ method: "GET", path: "/championships/{id}/entry/activities" })
    .input(pageById)
    .output(pageOf(judgedActivity)),
  submit: oc
    .route({ method: "PUT", path: "/championships/{id}/entry/result" })
    .input(result.extend({ id }))
    .output(done),
  /** The code that the next weigh-in's photo must show. */
  issueProofCode: oc
    .route({ method: "POST", path: "/championships/{id}/entry/proof-code" })
    .input(byId)
    .output(proofCode),
  weighIn: oc
    .route({ method: "POST", path: "/championships/{id}/entry/weigh-ins" })
    .input(weighIn.extend({ id, code: proofCode.shape.code }))
    .output(done),
  appeal: oc
    .route({ method: "POST", path: "/championships/{id}/entry/appeal" })
    .input(statement.extend({ id }))
    .output(done),
  claimPrize: oc
    .route({ method: "PUT", path: "/championships/{id}/entry/claim" })
    .input(prizeClaim.extend({ id }))
    .output(done),
  organiser: organiserEndpoints,
  reviews: reviewEndpoints,
  teams: teamEndpoints,
};
