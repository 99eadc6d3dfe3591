import type { Standing, TeamResult } from "@stomp/contract/championships/schemas";
import { COMPETING_STATES, isCompeting } from "@stomp/rules/championships/championship";
import { placed, teamScore, winsPrize } from "@stomp/rules/championships/scores";
import { groupBy } from "@stomp/rules/lists";
import type { CallerContext } from "../../context";
import type { Db, Tables } from "../../db/database";
import { pageByPosition, type Page, type Slice } from "../../db/paging";
import { notFound } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import type { Championship } from "./championships";
import type { Entry, Participation } from "./entries";

const EVERY_LINE: Slice = { offset: 0, limit: Number.MAX_SAFE_INTEGER };
const DELETED_ATHLETE = "a deleted athlete";

/** An athlete's or a team's place. */
export type Line = Omit<Tables["championshipResult"], "championshipId" | "position">;
type Viewer = Pick<Entry, "userId" | "teamId">;

/** The best first. */
export async function readLines(
  db: Db,
  championship: Championship,
  slice = EVERY_LINE,
): Promise<Line[]> {
  const { id, state, kind } = championship;
  const { offset, limit } = slice;
  if (state === "closed")
    return selectResults(db, id).orderBy("position").limit(limit).offset(offset).execute();
  if (kind === "team") return (await readTeamLines(db, championship)).slice(offset, offset + limit);
  return readAthleteLines(db, id, slice);
}

export async function findLineOf(
  db: Db,
  { championship, entry }: Participation,
): Promise<Line | undefined> {
  if (!isCompeting(entry.state)) return undefined;
  const { userId, teamId, score } = entry;
  if (teamId) return findTeamLine(db, championship, teamId);
  if (championship.kind === "team") return undefined;
  if (championship.state === "closed")
    return selectResults(db, championship.id).where("userId", "=", userId).executeTakeFirst();
  return {
    userId,
    teamId,
    teamName: null,
    score,
    place: await placeOfScore(db, championship.id, score),
  };
}

export function listCompetitors(db: Db, championshipId: string): Promise<Viewer[]> {
  return selectCompetitors(db, championshipId).select(["userId", "teamId"]).execute();
}

export function isLineOf({ userId, teamId }: Viewer, line: Line): boolean {
  return teamId ? line.teamId === teamId : line.userId === userId;
}

export function hasWon({ state, prizePlaces }: Championship, line: Line): boolean {
  return state === "closed" && winsPrize(line, prizePlaces);
}

/** The lines as one athlete may see them. */
export async function showLines(db: Db, viewer: Viewer, lines: Line[]): Promise<Standing[]> {
  const athleteIds = lines.flatMap(({ userId }) => userId ?? []);
  const appearanceOf = await readAppearances(db, {
    viewerId: viewer.userId,
    athleteIds,
    place: "game",
  });
  return lines.map((line) => ({
    place: line.place,
    score: line.score,
    isMine: isLineOf(viewer, line),
    competitor: line.teamName
      ? { kind: "team", id: line.teamId, name: line.teamName }
      : appearanceOf(line.userId ?? DELETED_ATHLETE),
  }));
}

/** The cursor is a position, since any id would tell anonymous athletes apart. */
export function pageOfLines(
  db: Db,
  viewer: Viewer,
  championship: Championship,
  cursor?: string,
): Promise<Page<Standing & { position: number }>> {
  return pageByPosition(
    async (slice) => showLines(db, viewer, await readLines(db, championship, slice)),
    cursor,
  );
}

export async function readTeamResult(
  { db, userId }: CallerContext,
  championship: Championship,
  teamId: string,
): Promise<TeamResult> {
  const line = await findTeamLine(db, championship, teamId);
  if (!line?.teamName) throw notFound("team");
  const members = await selectCompetitors(db, championship.id)
    .select(["userId", "teamId", "score"])
    .where("teamId", "=", teamId)
    .orderBy("id")
    .execute();
  const parts = members.map((member) => ({ ...member, teamName: null }));
  return {
    ...line,
    name: line.teamName,
    championshipName: championship.name,
    countedMembers: championship.countedMembers,
    members: await showLines(db, { userId, teamId: null }, placed(parts)),
  };
}

async function readAthleteLines(
  db: Db,
  championshipId: string,
  { offset, limit }: Slice,
): Promise<Line[]> {
  const entrants = await selectCompetitors(db, championshipId)
    .select(["userId", "teamId", "score"])
    .orderBy("score", "desc")
    .orderBy("id")
    .limit(limit)
    .offset(offset)
    .execute();
  if (!entrants[0]) return [];
  // The first of a slice may be tied with some before it.
  const firstPlace = await placeOfScore(db, championshipId, entrants[0].score);
  return placed(entrants).map((line) => ({
    ...line,
    teamName: null,
    place: line.place === 1 ? firstPlace : offset + line.place,
  }));
}

async function placeOfScore(db: Db, championshipId: string, score: number): Promise<number> {
  const { aheadCount } = await selectCompetitors(db, championshipId)
    .select(db.fn.countAll<number>().as("aheadCount"))
    .where("score", ">", score)
    .executeTakeFirstOrThrow();
  return aheadCount + 1;
}

/** A team's score is stored only at closing, so until then this reads every entrant. */
async function readTeamLines(db: Db, { id, countedMembers }: Championship): Promise<Line[]> {
  const entrants = await selectCompetitors(db, id)
    .leftJoin("team", "team.id", "teamId")
    .select(["teamId", "team.name as teamName", "score"])
    .orderBy("championshipEntry.id")
    .execute();
  const teams = [...groupBy(entrants, ({ teamId }) => teamId).values()];
  return placed(
    teams.map((members) => ({
      ...members[0]!,
      userId: null,
      score: teamScore(members, countedMembers),
    })),
  );
}

async function findTeamLine(
  db: Db,
  championship: Championship,
  teamId: string,
): Promise<Line | undefined> {
  if (championship.state === "closed")
    return selectResults(db, championship.id).where("teamId", "=", teamId).executeTakeFirst();
  return (await readTeamLines(db, championship)).find((line) => line.teamId === teamId);
}

function selectCompetitors(db: Db, championshipId: string) {
  return db
    .selectFrom("championshipEntry")
    .where("championshipId", "=", championshipId)
    .where("state", "in", COMPETING_STATES);
}

function selectResults(db: Db, championshipId: string) {
  return db
    .selectFrom("championshipResult")
    .selectAll()
    .where("championshipId", "=", championshipId);
}
