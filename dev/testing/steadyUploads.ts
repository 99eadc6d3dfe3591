import type { ApiClient } from "@stomp/contract";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { HOUR_MS } from "@stomp/rules/time";
import { uploadOf } from "./testServer";

/** The same three kilometres each time, so that every athlete's runs meet in the same cells. */
export function uploadSameRoute({ activities }: ApiClient, hoursAgo = 1) {
  return activities.save(
    uploadOf(
      trackFrom(HOME, Date.now() - hoursAgo * HOUR_MS)
        .east(3000)
        .build(),
    ),
  );
}

/** Each athlete uploads one run after another, until `stop` or their first failure. */
export function keepUploading(athletes: { api: ApiClient }[]) {
  const acknowledgedIds: string[] = [];
  let isStopped = false;
  const ended = Promise.allSettled(
    athletes.map(async ({ api }) => {
      for (let hoursAgo = 1; !isStopped; hoursAgo++)
        acknowledgedIds.push((await uploadSameRoute(api, hoursAgo)).id);
    }),
  );
  return {
    acknowledgedIds,
    /** Gives the failures. */
    async stop() {
      isStopped = true;
      return (await ended).filter(({ status }) => status === "rejected");
    },
  };
}
