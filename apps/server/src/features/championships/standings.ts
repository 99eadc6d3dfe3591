import type { Standing, TeamResult } from "@stomp/contract/championships/schemas";
import { COMPETING_STATES, isCompeting } from "@stomp/rules/championships/championship";
import { placed, teamScore, winsPrize } from "@stomp/rules/championships/scores";
import { groupBy } from "@stomp/rules/lists";
import type { CallerContext } from "../../context";
import type { Db, Tables } from "../../db/database";
import type { Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { readAppearances } from "../account/appearance";
import type { Championship } from "./championships";
import type { Entry } from "./entries";

const LINES_PER_PAGE = 50;
const DELETED_ATHLETE = "a deleted athlete";

/** An athlete's or a team's place. */
export type Line = Omit<Tables["championshipResult"], "championshipId" | "position">;
type Viewer = Pick<Entry, "userId" | "teamId">;

/** The best first. */
export async function readLines(db: Db, championship: Championship): Promise<Line[]> {
  const { id, state, kind, countedMembers } = championship;
  if (state === "closed") {
    return db
      .selectFrom("championshipResult")
      .selectAll()
      .where("championshipId", "=", id)
      .orderBy("position")
      .execute();
  }
  const entrants = await listCompetitors(db, id);
  if (kind !== "team") return placed(entrants);
  const teams = [...groupBy(entrants, ({ teamId }) => teamId).values()];
  return placed(
    teams.map((members) => ({
      ...members[0]!,
      userId: null,
      score: teamScore(members, countedMembers),
    })),
  );
}

export function listCompetitors(
  db: Db,
  championshipId: string,
): Promise<(Viewer & Omit<Line, "place">)[]> {
  return db
    .selectFrom("championshipEntry")
    .leftJoin("team", "team.id", "teamId")
    .select(["userId", "teamId", "team.name as teamName", "score"])
    .where("championshipId", "=", championshipId)
    .where("state", "in", COMPETING_STATES)
    .orderBy("championshipEntry.id")
    .execute();
}

export function isLineOf({ userId, teamId }: Viewer, line: Line): boolean {
  return teamId ? line.teamId === teamId : line.userId === userId;
}

export function findLineOf(entry: Entry, lines: Line[]): Line | undefined {
  return isCompeting(entry.state) ? lines.find((line) => isLineOf(entry, line)) : undefined;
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
export async function pageOfLines(
  db: Db,
  viewer: Viewer,
  lines: Line[],
  cursor = "0",
): Promise<Page<Standing & { position: number }>> {
  const from = Number.parseInt(cursor);
  const to = from + LINES_PER_PAGE;
  const standings = await showLines(db, viewer, lines.slice(from, to));
  return {
    items: standings.map((standing, index) => ({ ...standing, position: from + index })),
    nextCursor: to < lines.length ? `${to}_position` : null,
  };
}

export async function readTeamResult(
  { db, userId }: CallerContext,
  championship: Championship,
  teamId: string,
): Promise<TeamResult> {
  const line = (await readLines(db, championship)).find((line) => line.teamId === teamId);
  if (!line?.teamName) throw notFound("team");
  const parts = (await listCompetitors(db, championship.id))
    .filter((entrant) => entrant.teamId === teamId)
    .map((member) => ({ ...member, teamName: null }));
  return {
    ...line,
    name: line.teamName,
    championshipName: championship.name,
    countedMembers: championship.countedMembers,
    members: await showLines(db, { userId, teamId: null }, placed(parts)),
  };
}
