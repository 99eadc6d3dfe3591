import { signedIn } from "../../http/procedures";
import { askAi, hasAiConsent, setAiConsent } from "./aiInsights";

export const planHandlers = {
  getAiConsent: signedIn.plans.getAiConsent.handler(
    async ({ context: { db, userId, languageModel } }) => ({
      isOffered: languageModel !== null,
      isGiven: await hasAiConsent(db, userId),
    }),
  ),
  setAiConsent: signedIn.plans.setAiConsent.handler(async ({ input: { isGiven }, context }) => {
    await setAiConsent(context, context.userId, isGiven);
    return { isOffered: context.languageModel !== null, isGiven };
  }),
  askAi: signedIn.plans.askAi.handler(({ input, context }) =>
    askAi(context, context.userId, input),
  ),
};
