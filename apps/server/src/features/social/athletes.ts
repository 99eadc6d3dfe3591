import { namedAthleteOf, type NamedAthlete } from "@stomp/contract/account/schemas";
import type {
  AthleteList,
  AthleteProfile,
  Standing,
  TieRequest,
} from "@stomp/contract/social/athletes";
import { levelOf } from "@stomp/rules/progress/xp";
import type { SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "../../db/database";
import { newestFirstPage, pageByPosition, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { selectNamesMatching } from "../account/nameWords";
import { hasTie, isSeenBy } from "./conditions";
import { readStanding, type Pair } from "./standing";

const NAME_COLUMNS = ["user.id", "handle", "displayName", "avatarId"] as const;

type AthleteRow = Parameters<typeof namedAthleteOf>[0];

/** The start of a list of athletes. It leaves out those whom the viewer cannot see by name. */
export function selectSeenAthletes(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, "user", AthleteRow> {
  return db.selectFrom("user").select(NAME_COLUMNS).where(isSeenBy(viewerId, "user.id"));
}

export function namedPageOf(page: Page<AthleteRow>): Page<NamedAthlete> {
  return { ...page, items: page.items.map(namedAthleteOf) };
}

export async function searchAthletes(
  db: Db,
  viewerId: string,
  { query, cursor }: { query: string; cursor?: string },
): Promise<Page<NamedAthlete>> {
  if (!query) return suggestAthletes(db, viewerId, cursor);
  const matches = selectNamesMatching(db, query)
    .innerJoin("user", "user.id", "nameWord.userId")
    .select(NAME_COLUMNS)
    .where("user.id", "!=", viewerId)
    .where(isSeenBy(viewerId, "user.id"));
  return namedPageOf(
    await pageByPosition(
      ({ offset, limit }) => matches.limit(limit).offset(offset).execute(),
      cursor,
    ),
  );
}

async function suggestAthletes(
  db: Db,
  viewerId: string,
  cursor?: string,
): Promise<Page<NamedAthlete>> {
  const strangers = selectSeenAthletes(db, viewerId)
    .where("user.id", "!=", viewerId)
    .where("publicProfile", "=", 1)
    .where(({ not }) => not(hasTie(viewerId, ["follow", "friend"], "user.id")));
  return namedPageOf(
    await newestFirstPage(strangers, { time: "user.createdAtMs", id: "user.id" }, cursor),
  );
}

export async function readAthlete(db: Db, pair: Pair): Promise<AthleteProfile> {
  const { user, standing, showsDetails } = await openProfile(db, pair);
  const athlete = namedAthleteOf(user);
  if (!showsDetails) return { athlete, standing, details: null };

  const counts = {
    friends: await countPeople(db, pair, "friends"),
    followers: await countPeople(db, pair, "followers"),
    following: await countPeople(db, pair, "following"),
  };
  return {
    athlete,
    standing,
    details: { region: user.region, level: levelOf(user.xp ?? 0), counts },
  };
}

export async function listPeople(
  db: Db,
  pair: Pair,
  { list, cursor }: { list: AthleteList; cursor?: string },
): Promise<Page<NamedAthlete>> {
  if (!(await openProfile(db, pair)).showsDetails) throw notFound("list");
  const people = selectPeople(db, pair, list);
  return namedPageOf(
    await newestFirstPage(people, { time: "tie.createdAtMs", id: "user.id" }, cursor),
  );
}

export async function listRequests(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<Page<TieRequest>> {
  const requests = selectSeenAthletes(db, userId)
    .innerJoin("tie", "tie.fromId", "user.id")
    .select("tie.kind")
    .where("tie.toId", "=", userId)
    .where("tie.kind", "in", ["friendRequest", "followRequest"])
    .$narrowType<{ kind: TieRequest["kind"] }>();
  const page = await newestFirstPage(requests, { time: "tie.createdAtMs", id: "user.id" }, cursor);
  return {
    ...page,
    items: page.items.map((row) => ({ kind: row.kind, athlete: namedAthleteOf(row) })),
  };
}

async function openProfile(db: Db, pair: Pair) {
  const standing = await readStanding(db, pair);
  const user = await selectSeenAthletes(db, pair.viewerId)
    .leftJoin("progress", "progress.userId", "user.id")
    .select(["region", "publicProfile", "xp"])
    .where("user.id", "=", pair.athleteId)
    .executeTakeFirstOrThrow(() => notFound("athlete"));
  return { user, standing, showsDetails: user.publicProfile === 1 || isClose(pair, standing) };
}

function isClose({ viewerId, athleteId }: Pair, { friendship, following }: Standing): boolean {
  return viewerId === athleteId || friendship === "friends" || following === "approved";
}

function selectPeople(db: Db, { viewerId, athleteId }: Pair, list: AthleteList) {
  const [own, other] =
    list === "followers" ? (["toId", "fromId"] as const) : (["fromId", "toId"] as const);
  return selectSeenAthletes(db, viewerId)
    .innerJoin("tie", `tie.${other}`, "user.id")
    .where(`tie.${own}`, "=", athleteId)
    .where("tie.kind", "=", list === "friends" ? "friend" : "follow");
}

async function countPeople(db: Db, pair: Pair, list: AthleteList): Promise<number> {
  const { count } = await selectPeople(db, pair, list)
    .clearSelect()
    .select(db.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}
