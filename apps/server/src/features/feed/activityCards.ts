import { createHash } from "node:crypto";
import { setImmediate as yieldToRequests } from "node:timers/promises";
import { sharedActivity, type SharedActivity } from "@stomp/contract/activities/schemas";
import { groupBy } from "@stomp/rules/lists";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { selectRecordOfActivity, type OwnActivity } from "../activities/queries";
import { shareActivity } from "../activities/sharedActivity";

type Context = Pick<ServerContext, "db" | "clock" | "random">;

/** Cards by activity id. One is clipped again when its activity or its athlete's zones have changed. */
export async function readActivityCards(
  context: Context,
  activities: OwnActivity[],
): Promise<Map<string, SharedActivity>> {
  const cards = new Map<string, SharedActivity>();
  if (activities.length === 0) return cards;
  for (const { id, userId, card, storedFingerprint, fingerprint } of await readCardStates(
    context.db,
    activities,
  )) {
    if (card && storedFingerprint === fingerprint) {
      cards.set(id, JSON.parse(card));
    } else {
      cards.set(
        id,
        await inTransaction(context.db, (db) =>
          makeActivityCard({ ...context, db }, { userId, id }),
        ),
      );
      await yieldToRequests();
    }
  }
  return cards;
}

/** Call it inside a transaction. */
export async function makeActivityCard(
  context: Context,
  activity: OwnActivity,
): Promise<SharedActivity> {
  const card = sharedActivity.parse(await shareActivity(context, activity));
  // Sharing can add zones, so the fingerprint is taken after it.
  const [state] = await readCardStates(context.db, [activity]);
  const columns = { card: JSON.stringify(card), fingerprint: state!.fingerprint };
  await context.db
    .insertInto("activityCard")
    .values({ activityId: activity.id, ...columns })
    .onConflict((conflict) => conflict.column("activityId").doUpdateSet(columns))
    .execute();
  return card;
}

async function readCardStates(db: Db, activities: OwnActivity[]) {
  const rows = await db
    .selectFrom("activity")
    .leftJoin("activityCard", "activityCard.activityId", "activity.id")
    .select(["activity.id", "activity.userId", "card", "fingerprint as storedFingerprint"])
    .select(selectRecordOfActivity().select("version").as("version"))
    .where(
      "activity.id",
      "in",
      activities.map(({ id }) => id),
    )
    .execute();
  const zones = await db
    .selectFrom("zone")
    .select(["id", "userId"])
    .where(
      "userId",
      "in",
      activities.map(({ userId }) => userId),
    )
    .where("isActive", "=", 1)
    .execute();
  const zonesByAthlete = groupBy(zones, ({ userId }) => userId);

  return rows.map((row) => {
    const zoneIds = (zonesByAthlete.get(row.userId) ?? []).map(({ id }) => id).sort();
    return {
      ...row,
      fingerprint: createHash("sha256")
        .update([row.version, ...zoneIds].join())
        .digest("base64"),
    };
  });
}
