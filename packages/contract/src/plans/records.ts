import { phoneRecord } from "../sync/recordKind";
import { plan, planMark } from "./schemas";

export const plansRecords = {
  /** One for each athlete. */
  plan: phoneRecord(plan),
  /** Its id is its session's key. */
  planMark: phoneRecord(planMark),
};
