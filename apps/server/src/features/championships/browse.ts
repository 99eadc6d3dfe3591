import type {
  ChampionshipDetail,
  ChampionshipFilter,
  ChampionshipSummary,
  OwnEntry,
} from "@stomp/contract/championships/schemas";
import { isCompeting, RUNNING_STATES, takesResults } from "@stomp/rules/championships/championship";
import { reasonsOf } from "@stomp/rules/championships/fraud";
import type { CallerContext } from "../../context";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { findLatestPayment } from "../payments/payments";
import { flagsIn, listReviews, statusOf } from "../reviews/reviews";
import { requirePremium } from "../subscription/subscription";
import { championshipOf, findManaged, isManagedBy, type Championship } from "./championships";
import {
  canEditTerms,
  findOwnEntry,
  hasEntered,
  holdsPlace,
  readAccessible,
  type Entry,
  type Participation,
} from "./entries";
import { listSubmissions } from "./evidence";
import { listAnnouncements } from "./organise";
import { findLineOf, hasWon, readLines, showLines } from "./standings";

const LEADER_COUNT = 5;

type Viewed = { championship: Championship; entry: Entry | null; canManage: boolean };

export async function listChampionships(
  context: CallerContext,
  { shelf, kind, cursor }: ChampionshipFilter & { cursor?: string },
): Promise<Page<ChampionshipSummary>> {
  if (shelf !== "paid") await requirePremium(context, context.userId, "championships");
  const all = selectSummaries(context);
  const shelves = {
    current: all.where("championship.state", "in", RUNNING_STATES),
    past: all.where("championship.state", "=", "closed"),
    mine: all.where("championshipEntry.state", "!=", "withdrawn"),
    paid: all.where(hasEntered()).where("feeCents", "is not", null),
  };
  return pageOfSummaries(
    context,
    kind ? shelves[shelf].where("kind", "=", kind) : shelves[shelf],
    cursor,
  );
}

export function listManaged(
  context: CallerContext,
  cursor?: string,
): Promise<Page<ChampionshipSummary>> {
  return pageOfSummaries(
    context,
    selectSummaries(context).where(isManagedBy(context.userId)),
    cursor,
  );
}

/** Its organiser sees a championship as a draft too, and needs no subscription. */
export async function readViewed(context: CallerContext, id: string): Promise<Viewed> {
  const championship = await findManaged(context, id);
  if (!championship) return { ...(await readAccessible(context, id)), canManage: false };
  return { championship, entry: await findOwnEntry(context, id), canManage: true };
}

export async function readDetail(context: CallerContext, id: string): Promise<ChampionshipDetail> {
  const { db, userId } = context;
  const { championship, entry, canManage } = await readViewed(context, id);
  const { entrantCount, entryState } = await selectSummaries(context)
    .where("championship.id", "=", id)
    .executeTakeFirstOrThrow();
  const leaders = await readLines(db, championship, { offset: 0, limit: LEADER_COUNT });
  return {
    ...championship,
    entrantCount,
    entryState,
    canManage,
    canEdit: canManage && (await canEditTerms(db, championship)),
    entry: entry && (await showOwnEntry(context, { championship, entry })),
    leaders: await showLines(db, entry ?? { userId, teamId: null }, leaders),
    announcements: entry || canManage ? await listAnnouncements(db, id) : [],
  };
}

async function showOwnEntry(
  { db, clock }: CallerContext,
  { championship, entry }: Participation,
): Promise<OwnEntry> {
  const line = await findLineOf(db, { championship, entry });
  const reviews = await listReviews(db, { entryId: entry.id });
  return {
    ...entry,
    place: line?.place ?? null,
    reasons: entry.state === "valid" ? [] : reasonsOf(reviews.slice(-1).flatMap(flagsIn)),
    review: statusOf(reviews),
    canSubmit: isCompeting(entry.state) && takesResults(championship, clock.nowMs()),
    submissions: await listSubmissions(db, entry.id),
    payment: await findLatestPayment(db, { purpose: "entry", itemId: entry.id }),
    prize: line && hasWon(championship, line) ? await readPrizeState(db, entry.id) : null,
  };
}

async function readPrizeState(db: Db, entryId: string): Promise<OwnEntry["prize"]> {
  const claim = await db
    .selectFrom("prizeClaim")
    .select("atMs")
    .where("entryId", "=", entryId)
    .executeTakeFirst();
  return claim ? "claimed" : "unclaimed";
}

function selectSummaries({ db, clock, userId }: CallerContext) {
  return db
    .selectFrom("championship")
    .leftJoin("championshipEntry", (join) =>
      join.onRef("championshipId", "=", "championship.id").on("userId", "=", userId),
    )
    .selectAll("championship")
    .select(({ selectFrom, fn }) => [
      "championshipEntry.state as entryState",
      selectFrom("championshipEntry")
        .select(fn.countAll<number>().as("count"))
        .whereRef("championshipId", "=", "championship.id")
        .where(holdsPlace(clock.nowMs()))
        .$asScalar()
        .$notNull()
        .as("entrantCount"),
    ]);
}

async function pageOfSummaries(
  { clock }: CallerContext,
  query: ReturnType<typeof selectSummaries>,
  cursor?: string,
): Promise<Page<ChampionshipSummary>> {
  const page = await newestFirstPage(query, { time: "startAtMs", id: "championship.id" }, cursor);
  return {
    ...page,
    items: page.items.map((row) => ({ ...row, ...championshipOf(row, clock.nowMs()) })),
  };
}
