import type { Ranking, RankingFilter, RankingRow } from "@stomp/contract/rankings/endpoints";
import { firstDayOfPeriod } from "@stomp/rules/rankings/periods";
import type { Db } from "../../db/database";
import { readAppearances } from "../account/appearance";
import { readLeague } from "./scores";

const TOP_COUNT = 50;

type RankingRequest = RankingFilter & { viewerId: string; nowMs: number };
type Board = ReturnType<typeof selectBoard>;
type Placing = { userId: string; xp: number; place: number };

export async function readRanking(db: Db, request: RankingRequest): Promise<Ranking> {
  const { viewerId } = request;
  const { tier, region } = await readLeague(db, viewerId);
  const top = await readTop(selectBoard(db, request, request.tier ?? tier, region));
  const { next, ...own } = await readOwnPlace(selectBoard(db, request, tier, region), viewerId);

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

function selectBoard(
  db: Db,
  { scope, period, nowMs }: RankingRequest,
  tier: number,
  region: string | null,
) {
  const board = db
    .selectFrom("score")
    .where("period", "=", period)
    .where("firstDay", "=", firstDayOfPeriod(period, nowMs))
    .where("tier", "=", tier);
  // Nothing equals null, so an athlete without a region gets an empty regional ranking.
  return scope === "region" ? board.where("region", "=", region) : board;
}

async function readTop(board: Board): Promise<Placing[]> {
  const top = await board.select(["userId", "xp"]).orderBy("xp", "desc").limit(TOP_COUNT).execute();
  return top.map((score) => ({ ...score, place: top.findIndex(({ xp }) => xp === score.xp) + 1 }));
}

async function readOwnPlace(board: Board, userId: string) {
  const own = await board.select("xp").where("userId", "=", userId).executeTakeFirst();
  const xp = own?.xp ?? 0;
  const next = await board
    .select(["userId", "xp"])
    .where("xp", ">", xp)
    .orderBy("xp")
    .limit(1)
    .executeTakeFirst();

  const aheadCount = await countOf(board.where("xp", ">", xp));
  return {
    xp,
    place: own ? aheadCount + 1 : null,
    athleteCount: aheadCount + (await countOf(board.where("xp", "<=", xp))),
    next: next
      ? { ...next, place: aheadCount + 1 - (await countOf(board.where("xp", "=", next.xp))) }
      : null,
  };
}

async function countOf(scores: Board): Promise<number> {
  const { count } = await scores
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}
