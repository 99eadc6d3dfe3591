import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely";
import type { Tables } from "../../db/database";
import type { TieKind } from "../../db/tables/social";

// Conditions for any query. Each column is named with its table, such as "post.authorId".

export type Condition = Expression<SqlBool>;

const { and, eb, exists, not, or, selectFrom } = expressionBuilder<Tables, never>();

/** The athlete has opted in and is not suspended, and neither of the two has blocked the other. */
export function isSeenBy(viewerId: string, athleteColumn: string): Condition {
  const takingPart = selectFrom("user as seen")
    .select("seen.id")
    .where("seen.id", "=", sql.ref<string>(athleteColumn))
    .where("seen.social", "=", 1)
    .where("seen.suspensionReason", "is", null);
  // Not `exists`, which PostgreSQL may answer by reading every athlete.
  return and([eb(takingPart, "is not", null), hasNoBlockWith(viewerId, athleteColumn)]);
}

export function hasNoBlockWith(viewerId: string, athleteColumn: string): Condition {
  const blocked = selectFrom("block").select("blockedId as id").where("blockerId", "=", viewerId);
  const blockers = selectFrom("block").select("blockerId as id").where("blockedId", "=", viewerId);
  return eb(sql.ref<string>(athleteColumn), "not in", blocked.unionAll(blockers));
}

export function hasTie(fromId: string, kinds: TieKind[], athleteColumn: string): Condition {
  return exists(
    selectFrom("tie as held")
      .select("held.kind")
      .where("held.fromId", "=", fromId)
      .where("held.kind", "in", kinds)
      .where("held.toId", "=", sql.ref<string>(athleteColumn)),
  );
}

export function hasMember(userId: string, groupColumn: string): Condition {
  return exists(
    selectFrom("groupMember as own")
      .select("own.userId")
      .where("own.groupId", "=", sql.ref<string>(groupColumn))
      .where("own.userId", "=", userId)
      .where("own.state", "=", "member"),
  );
}

export function hasAttendee(userId: string, eventColumn: string): Condition {
  return exists(
    selectFrom("eventAttendee as own")
      .select("own.userId")
      .where("own.eventId", "=", sql.ref<string>(eventColumn))
      .where("own.userId", "=", userId),
  );
}

/**
 * The viewer has not reported the route, nor is there a block with its author. A block hides only
 * a named author's routes, or their vanishing would tell whose they are.
 */
export function isRouteWelcomeTo(viewerId: string): Condition {
  const report = selectFrom("abuseReport")
    .select("abuseReport.id")
    .where("reporterId", "=", viewerId)
    .where("targetId", "=", sql.ref<string>("route.id"));
  const isAuthorNamed = selectFrom("user as author")
    .select("author.rankingVisible")
    .where("author.id", "=", sql.ref<string>("route.authorId"));
  return and([
    not(exists(report)),
    or([hasNoBlockWith(viewerId, "route.authorId"), eb(isAuthorNamed, "=", 0)]),
  ]);
}
