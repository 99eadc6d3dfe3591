import { namedAthleteOf } from "@stomp/contract/account/schemas";
import type { Group, Member } from "@stomp/contract/social/groups";
import { sql, type InferResult } from "kysely";
import type { Db } from "../../db/database";
import { newestFirstPage, oldestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { selectSeenAthletes } from "../social/athletes";
import { isSeenBy } from "../social/conditions";
import { holdsWords } from "../social/textSearch";

const GROUP_ORDER = { time: "socialGroup.createdAtMs", id: "socialGroup.id" };

type GroupRow = InferResult<ReturnType<typeof selectVisibleGroups>>[number];
type OwnedGroup = Group & { ownerId: string };

export async function readGroup(db: Db, viewerId: string, id: string): Promise<OwnedGroup> {
  return groupOf(
    await selectVisibleGroups(db, viewerId)
      .where("socialGroup.id", "=", id)
      .executeTakeFirstOrThrow(() => notFound("group")),
  );
}

export async function readGroupAsMember(db: Db, viewerId: string, id: string): Promise<OwnedGroup> {
  const group = await readGroup(db, viewerId, id);
  if (group.membership !== "member" && group.membership !== "owner") throw notFound("group");
  return group;
}

export async function requireGroupOwner(db: Db, userId: string, id: string): Promise<void> {
  if ((await readGroup(db, userId, id)).ownerId !== userId) throw notFound("group");
}

export async function listOwnGroups(db: Db, userId: string, cursor?: string): Promise<Page<Group>> {
  const own = selectVisibleGroups(db, userId).where("viewer.state", "in", ["member", "invited"]);
  const page = await newestFirstPage(own, GROUP_ORDER, cursor);
  return { ...page, items: page.items.map(groupOf) };
}

export async function searchGroups(
  db: Db,
  viewerId: string,
  { query, cursor }: { query: string; cursor?: string },
): Promise<Page<Group>> {
  const ownIds = db.selectFrom("groupMember").select("groupId").where("userId", "=", viewerId);
  const matches = selectVisibleGroups(db, viewerId)
    .where("isOpen", "=", 1)
    .where("socialGroup.id", "not in", ownIds)
    .where(holdsWords(sql.ref("socialGroup.name"), query));
  const page = await newestFirstPage(matches, GROUP_ORDER, cursor);
  return { ...page, items: page.items.map(groupOf) };
}

export async function listMembers(
  db: Db,
  viewerId: string,
  { id, cursor }: { id: string; cursor?: string },
): Promise<Page<Member>> {
  const { ownerId } = await readGroupAsMember(db, viewerId, id);
  const members = selectSeenAthletes(db, viewerId)
    .innerJoin("groupMember", "groupMember.userId", "user.id")
    .where("groupId", "=", id)
    .where("state", "=", "member");
  const page = await oldestFirstPage(members, { time: "sinceMs", id: "userId" }, cursor);
  return {
    ...page,
    items: page.items.map((user) => ({ ...namedAthleteOf(user), isOwner: user.id === ownerId })),
  };
}

function selectVisibleGroups(db: Db, viewerId: string) {
  return db
    .selectFrom("socialGroup")
    .leftJoin("groupMember as viewer", (join) =>
      join.onRef("viewer.groupId", "=", "socialGroup.id").on("viewer.userId", "=", viewerId),
    )
    .selectAll("socialGroup")
    .select(["viewer.state", "viewer.userId as viewerId"])
    .select(({ selectFrom, fn }) =>
      selectFrom("groupMember")
        .select(fn.countAll<number>().as("count"))
        .whereRef("groupMember.groupId", "=", "socialGroup.id")
        .where("groupMember.state", "=", "member")
        .as("memberCount"),
    )
    .where((group) =>
      group("viewer.state", "in", ["member", "invited"]).or(
        group("isOpen", "=", 1).and(isSeenBy(viewerId, "socialGroup.ownerId")),
      ),
    );
}

function groupOf({ state, viewerId, ...row }: GroupRow): OwnedGroup {
  return {
    ...row,
    isOpen: row.isOpen === 1,
    memberCount: row.memberCount ?? 0,
    membership: row.ownerId === viewerId ? "owner" : (state ?? "none"),
  };
}
