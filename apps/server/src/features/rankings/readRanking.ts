import type { Ranking, RankingFilter, RankingRow } from "@stomp/contract/rankings/endpoints";
import { firstDayOfPeriod } from "@stomp/rules/rankings/periods";
import type { Db } from "../../db/database";
import { readAppearances } from "../account/appearance";
import { selectScores, type Board } from "./boards";
import { countAhead } from "./rankMarks";
import { readLeague } from "./scores";

const TOP_COUNT = 50;

type RankingRequest = RankingFilter & { viewerId: string; nowMs: number };
type Placing = { userId: string; xp: number; place: number };

export async function readRanking(db: Db, request: RankingRequest): Promise<Ranking> {
  const { viewerId, scope, period, nowMs } = request;
  const { tier, region } = await readLeague(db, viewerId);
  const worldwide = { period, firstDay: firstDayOfPeriod(period, nowMs), tier };
  const board = scope === "region" ? { ...worldwide, region } : worldwide;
  const top = await readTop(db, { ...board, tier: request.tier ?? tier });
  const { next, ...own } = await readOwnPlace(db, board, viewerId);

  const athleteIds = [...top, ...(next ? [next] : [])].map(({ userId }) => userId);
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place: "game" });
  const rowOf = ({ userId, xp, place }: Placing): RankingRow => ({
    place,
    xp,
    athlete: appearanceOf(userId),
    isMe: userId === viewerId,
  });
  // Ties are listed by what is shown of them, since any other order would tell anonymous ones apart.
  const items = top
    .map(rowOf)
    .sort((a, b) => a.place - b.place || a.athlete.name.localeCompare(b.athlete.name));
  return { items, me: { ...own, tier, next: next && rowOf(next) } };
}

async function readTop(db: Db, board: Board): Promise<Placing[]> {
  const top = await selectScores(db, board)
    .select(["userId", "xp"])
    .orderBy("xp", "desc")
    .limit(TOP_COUNT)
    .execute();
  return top.map((score) => ({ ...score, place: top.findIndex(({ xp }) => xp === score.xp) + 1 }));
}

async function readOwnPlace(db: Db, board: Board, userId: string) {
  const scores = selectScores(db, board).select(["userId", "xp"]);
  const own = await scores.where("userId", "=", userId).executeTakeFirst();
  const xp = own?.xp ?? 0;
  const next = await scores.where("xp", ">", xp).orderBy("xp").limit(1).executeTakeFirst();

  const aheadCount = await countAhead(db, board, xp);
  const place = own ? aheadCount + 1 : null;
  // Counts from different marks miss different newcomers, and must still agree with the own place.
  const athleteCount = Math.max(await countAhead(db, board, 0), place ?? 0);
  if (!next) return { xp, place, athleteCount, next: null };
  const nextPlace = Math.min((await countAhead(db, board, next.xp)) + 1, aheadCount);
  return { xp, place, athleteCount, next: { ...next, place: nextPlace } };
}
