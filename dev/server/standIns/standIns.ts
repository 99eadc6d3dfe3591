import { createAuthStandIns } from "./auth";
import { createImportsStandIns } from "./imports";
import { createPaymentsStandIns } from "./payments";
import { createPlansStandIns } from "./plans";
import { createRoutesStandIns } from "./routes";
import type { StandInTools } from "./standIn";

/** What stands in for the outside services in development and in tests. */
export function createServiceStandIns(tools: StandInTools) {
  return {
    ...createAuthStandIns(tools),
    ...createImportsStandIns(tools),
    ...createPaymentsStandIns(tools),
    ...createPlansStandIns(tools),
    ...createRoutesStandIns(tools),
  };
}
