import type { Invitee } from "@stomp/contract/social/groups";
import type { Db } from "../../db/database";
import type { Page } from "../../db/paging";
import { listPeople, searchAthletes } from "../social/athletes";
import { readGroupAsMember } from "./readGroups";

export async function listInvitees(
  db: Db,
  viewerId: string,
  { id, query, cursor }: { id: string; query: string; cursor?: string },
): Promise<Page<Invitee>> {
  await readGroupAsMember(db, viewerId, id);
  const page = query
    ? await searchAthletes(db, viewerId, { query, cursor })
    : await listPeople(db, { viewerId, athleteId: viewerId }, { list: "friends", cursor });
  if (page.items.length === 0) return { ...page, items: [] };

  const places = await db
    .selectFrom("groupMember")
    .select(["userId", "state"])
    .where("groupId", "=", id)
    .where(
      "userId",
      "in",
      page.items.map((athlete) => athlete.id),
    )
    .where("state", "!=", "removed")
    .$narrowType<{ state: "invited" | "member" }>()
    .execute();
  const states = new Map(places.map(({ userId, state }) => [userId, state]));
  return {
    ...page,
    items: page.items.map((athlete) => ({
      ...athlete,
      membership: states.get(athlete.id) ?? "none",
    })),
  };
}
