import { oc } from "@orpc/contract";
import * as z from "zod";
import { appearance } from "../account/schemas";
import { byId, done, id, pageOf, pageQuery, text } from "../common";
import { REPORT_KINDS, REPORT_REASONS } from "./kinds";

const reportTarget = z.object({ kind: z.enum(REPORT_KINDS), id });
export type ReportTarget = z.infer<typeof reportTarget>;

export const reportDraft = z.object({
  target: reportTarget,
  reason: z.enum(REPORT_REASONS),
  note: text(500).default(""),
});
export type ReportDraft = z.infer<typeof reportDraft>;

export const REPORT_STATES = ["open", "upheld", "dismissed"] as const;
export type ReportState = (typeof REPORT_STATES)[number];

/** It never says who reported. */
const report = reportDraft.extend({
  id,
  state: z.enum(REPORT_STATES),
  author: appearance,
  isAuthorSuspended: z.boolean(),
  /** The content as it was when reported. */
  text: z.string(),
  photoIds: z.array(id),
  createdAtMs: z.int(),
});
export type Report = z.infer<typeof report>;

/** With neither measure, it dismisses the report. */
export const decision = z.object({
  id,
  removesContent: z.boolean(),
  /** The author is shown it. */
  suspensionReason: text(300).min(1).nullable().default(null),
});
export type Decision = z.infer<typeof decision>;

export const reportEndpoints = {
  create: oc.route({ method: "POST", path: "/abuse-reports" }).input(reportDraft).output(done),
  list: oc
    .route({ method: "GET", path: "/organiser/abuse-reports" })
    .input(pageQuery.extend({ state: z.enum(REPORT_STATES).default("open") }))
    .output(pageOf(report)),
  /** It settles every open report of the same content. */
  decide: oc
    .route({ method: "POST", path: "/organiser/abuse-reports/{id}/decision" })
    .input(decision)
    .output(done),
  liftSuspension: oc
    .route({ method: "POST", path: "/organiser/abuse-reports/{id}/reinstatement" })
    .input(byId)
    .output(done),
};
