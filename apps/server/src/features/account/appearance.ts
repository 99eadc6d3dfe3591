import { namedAthleteOf, type Appearance } from "@stomp/contract/account/schemas";
import type { Db } from "../../db/database";
import { isAnyOf } from "../../db/lists";

const ANONYMOUS: Appearance = { kind: "anonymous", name: "Athlete" };

/** The consent that shows an athlete's name in each place. The game is the map and the rankings. */
const NAMING_CONSENT = { game: "rankingVisible", social: "social" } as const;

type Sighting = {
  viewerId: string;
  athleteIds: Iterable<string>;
  place: keyof typeof NAMING_CONSENT;
};

/** The one place that decides how athletes appear to another. All anonymous ones are one object. */
export async function readAppearances(
  db: Db,
  { viewerId, athleteIds, place }: Sighting,
): Promise<(athleteId: string) => Appearance> {
  const users = await db
    .selectFrom("user")
    .select(["id", "handle", "displayName", "avatarId"])
    .where(isAnyOf(db, "id", [...new Set(athleteIds)]))
    .where((user) =>
      user.or([
        user(NAMING_CONSENT[place], "=", 1).and("suspensionReason", "is", null),
        user("id", "=", viewerId),
      ]),
    )
    .execute();
  const named = new Map(users.map((user) => [user.id, namedAthleteOf(user)]));
  return (athleteId) => named.get(athleteId) ?? ANONYMOUS;
}

export async function readAppearanceToOthers(
  db: Db,
  athleteId: string,
  place: Sighting["place"],
): Promise<Appearance> {
  const appearanceOf = await readAppearances(db, {
    viewerId: "a stranger",
    athleteIds: [athleteId],
    place,
  });
  return appearanceOf(athleteId);
}
