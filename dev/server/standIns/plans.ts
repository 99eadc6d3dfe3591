import type { PlansServices } from "@stomp/server/services/plans/plansServices";
import type { CreateStandIns } from "./standIn";

export const createPlansStandIns: CreateStandIns<PlansServices> = () => ({
  languageModel: {
    async writeInsights({ weeks }) {
      const activeCount = weeks.filter(({ runCount }) => runCount > 0).length;
      return [
        {
          title: `You ran in ${activeCount} of the last ${weeks.length} weeks`,
          body: "The development server wrote this card. No language model was asked.",
          restsOn: "distanceM",
        },
      ];
    },
  },
});
