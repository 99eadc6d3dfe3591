import { HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import { historyPeriod } from "../../features/imports/integrations";
import { parseWorkouts } from "../../features/imports/parseFile";
import {
  findIntegration,
  readAccessToken,
  serviceOf,
  updateIntegration,
  type Link,
} from "../../features/imports/providerTokens";
import type { Job } from "../../jobs/job";
import { saveParsed } from "./saveParsed";

const FETCH_EVERY_MS = HOUR_MS;
const LINKS_PER_ROUND = 100;

/** Imports what is new, and says how many. For a provider that pushes, it only keeps the tokens alive. */
export async function fetchWorkouts(context: ServerContext, link: Link): Promise<number> {
  const { db, clock, logger } = context;
  const nowMs = clock.nowMs();
  const accessToken = await readAccessToken(context, link);
  const listed = await serviceOf(context, link.provider).listWorkouts?.(
    accessToken,
    historyPeriod(nowMs),
  );
  if (!listed) return 0;

  const seenIds = new Set<string>(JSON.parse((await findIntegration(db, link))?.seenIds ?? "[]"));
  let importedCount = 0;
  for (const { id, load } of listed.filter(({ id }) => !seenIds.has(id))) {
    // One that cannot be loaded holds up no other, and is tried again next time.
    const workout = await load().catch((error) => logger.warn({ error }, "workout not loaded"));
    if (!workout) continue;
    const origin = { userId: link.userId, source: link.provider, key: id };
    importedCount += (await saveParsed(context, origin, parseWorkouts([workout]))).imported.length;
    seenIds.add(id);
  }
  const stillListed = listed.map(({ id }) => id).filter((id) => seenIds.has(id));
  await updateIntegration(db, link)
    .set({ syncedAtMs: nowMs, seenIds: JSON.stringify(stillListed) })
    .execute();
  return importedCount;
}

export const fetchDueWorkouts: Job = {
  name: "fetchDueWorkouts",
  everyMs: MINUTE_MS,
  async run(context) {
    const { db, clock, logger } = context;
    const nowMs = clock.nowMs();
    const due = await db
      .selectFrom("integration")
      .select(["userId", "provider"])
      .where("dueAtMs", "<=", nowMs)
      .where("sealedTokens", "is not", null)
      .orderBy("dueAtMs")
      .limit(LINKS_PER_ROUND)
      .execute();
    for (const link of due) {
      await updateIntegration(db, link)
        .set({ dueAtMs: nowMs + FETCH_EVERY_MS })
        .execute();
      await fetchWorkouts(context, link).catch((error) =>
        logger.warn({ error }, "workouts not fetched"),
      );
    }
  },
};
