import { oc } from "@orpc/contract";
import * as z from "zod";
import { aiInsights, aiWording } from "./aiInsights";

const aiConsent = z.object({
  /** False where the operator has set up no language model. */
  isOffered: z.boolean(),
  isGiven: z.boolean(),
});

export const plansEndpoints = {
  getAiConsent: oc.route({ method: "GET", path: "/me/ai-consent" }).output(aiConsent),
  /** Withdrawing it also deletes the stored cards. */
  setAiConsent: oc
    .route({ method: "PUT", path: "/me/ai-consent" })
    .input(aiConsent.pick({ isGiven: true }))
    .output(aiConsent),
  askAi: oc.route({ method: "POST", path: "/insights/ai" }).input(aiWording).output(aiInsights),
};
