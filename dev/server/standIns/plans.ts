import type { PlansServices } from "@stomp/server/services/plans/plansServices";
import type { CreateStandIns } from "./standIn";

export const createPlansStandIns: CreateStandIns<PlansServices> = () => ({});
