import { namedAthleteOf, type NamedAthlete } from "@stomp/contract/account/schemas";
import { tagNotice } from "@stomp/contract/social/notifications";
import type { OwnTag } from "@stomp/contract/social/partners";
import { DAY_MS } from "@stomp/rules/time";
import type { Call } from "../../call";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { ApiError, notFound } from "../../http/errors";
import type { Job } from "../../jobs/job";
import type { ActivityChange } from "../activities/activityChange";
import { findActivityOwner, type OwnActivity } from "../activities/queries";
import { selectSeenAthletes } from "./athletes";
import { tellAthletes } from "./notices";
import { areFriends } from "./standing";

const MAX_PARTNERS = 30;
const WAIT_FOR_UPLOAD_MS = 30 * DAY_MS;

type Tagging = { id: string; athleteId: string };

/** The activity may still be on the phone. The friend is then told when it arrives. */
export async function tagPartner(call: Call, { id, athleteId }: Tagging): Promise<void> {
  const { db, userId, nowMs } = call;
  const ownerId = await findActivityOwner(db, id);
  if (ownerId && ownerId !== userId) throw notFound("activity");
  if (!(await areFriends(db, { viewerId: userId, athleteId }))) throw notFound("friend");

  const tags = await selectTags(db, { userId, id }).execute();
  const earlier = tags.find(({ partnerId }) => partnerId === athleteId);
  if (earlier?.isDeclined)
    throw new ApiError(409, "TAG_REMOVED", "This friend has removed their tag.");
  if (earlier) return;
  if (tags.length >= MAX_PARTNERS) {
    throw new ApiError(422, "TOO_MANY_TAGS", `An activity can have ${MAX_PARTNERS} tags.`);
  }

  await db
    .insertInto("partnerTag")
    .values({ userId, activityId: id, partnerId: athleteId, isDeclined: 0, createdAtMs: nowMs })
    .execute();
  if (ownerId)
    await tellAthletes(call, tagNotice, { userIds: [athleteId], params: {}, groupKey: id });
}

export async function untagPartner(
  { db, userId }: Call,
  { id, athleteId }: Tagging,
): Promise<void> {
  await db
    .deleteFrom("partnerTag")
    .where((tag) => tag.and({ userId, activityId: id, partnerId: athleteId, isDeclined: 0 }))
    .execute();
}

/** The row stays, so that the tag cannot be put back. */
export async function removeOwnTag({ db, userId }: Call, { id }: { id: string }): Promise<void> {
  await db
    .updateTable("partnerTag")
    .set({ isDeclined: 1 })
    .where("partnerId", "=", userId)
    .where("activityId", "=", id)
    .execute();
}

/** Who is tagged in each of the activities. The caller checks that the viewer may see those. */
export async function readPartners(
  db: Db,
  viewerId: string,
  activities: OwnActivity[],
): Promise<(activity: OwnActivity) => NamedAthlete[]> {
  if (activities.length === 0) return () => [];
  const tags = await selectSeenAthletes(db, viewerId)
    .innerJoin("partnerTag", "partnerId", "user.id")
    .select(["userId", "activityId"])
    .where(
      "userId",
      "in",
      activities.map(({ userId }) => userId),
    )
    .where(
      "activityId",
      "in",
      activities.map(({ id }) => id),
    )
    .where("isDeclined", "=", 0)
    .orderBy("handle")
    .execute();
  return ({ userId, id }) =>
    tags.filter((tag) => tag.userId === userId && tag.activityId === id).map(namedAthleteOf);
}

export async function listOwnTags(db: Db, userId: string, cursor?: string): Promise<Page<OwnTag>> {
  const tags = selectSeenAthletes(db, userId)
    .innerJoin("partnerTag", "partnerTag.userId", "user.id")
    .innerJoin("activity", (join) =>
      join.onRef("activity.id", "=", "activityId").onRef("activity.userId", "=", "user.id"),
    )
    .select(["activityId", "sport", "day"])
    .where("partnerId", "=", userId)
    .where("isDeclined", "=", 0);
  const page = await newestFirstPage(
    tags,
    { time: "partnerTag.createdAtMs", id: "activityId" },
    cursor,
  );
  return { ...page, items: page.items.map((tag) => ({ ...tag, athlete: namedAthleteOf(tag) })) };
}

export async function followTags(
  db: Db,
  { userId, before, after, nowMs }: ActivityChange,
): Promise<void> {
  if (before && !after) {
    await db
      .deleteFrom("partnerTag")
      .where("userId", "=", userId)
      .where("activityId", "=", before.id)
      .execute();
  }
  if (after && !before) {
    const tags = await selectTags(db, { userId, id: after.id }).execute();
    const userIds = tags.map(({ partnerId }) => partnerId);
    await tellAthletes({ db, userId, nowMs }, tagNotice, {
      userIds,
      params: {},
      groupKey: after.id,
    });
  }
}

export const forgetTagsOfDiscardedRuns: Job = {
  name: "forgetTagsOfDiscardedRuns",
  everyMs: DAY_MS,
  async run({ db, clock }) {
    await db
      .deleteFrom("partnerTag")
      .where("createdAtMs", "<", clock.nowMs() - WAIT_FOR_UPLOAD_MS)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom("activity")
              .select("id")
              .whereRef("activity.id", "=", "partnerTag.activityId"),
          ),
        ),
      )
      .execute();
  },
};

function selectTags(db: Db, { userId, id }: OwnActivity) {
  return db
    .selectFrom("partnerTag")
    .select(["partnerId", "isDeclined"])
    .where("userId", "=", userId)
    .where("activityId", "=", id);
}
