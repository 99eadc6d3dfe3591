import { randomUUID } from "node:crypto";
import type { Eligibility } from "@stomp/contract/championships/schemas";
import { isRunning, takesEntries, takesResults } from "@stomp/rules/championships/championship";
import { isAdult } from "@stomp/rules/championships/weightLoss";
import { lowestHealthyKg } from "@stomp/rules/health/weightGoal";
import { RESERVATION_MS } from "@stomp/rules/payments/payment";
import { utcDay } from "@stomp/rules/time";
import type { CallerContext } from "../../context";
import { ApiError } from "../../http/errors";
import { recheckAthletes } from "../../realtime/publish";
import { oweRefund, startPayment, type PaymentRow } from "../payments/payments";
import { dropUndecided } from "../reviews/reviews";
import { findTeamOf, leaveTeam } from "../teams/teams";
import { notInThisState, readPublished, type Championship, type DbAndClock } from "./championships";
import {
  findOwnEntry,
  findParticipation,
  holdsPlace,
  readAccessible,
  readOwnParticipation,
  updateEntry,
  type Participation,
} from "./entries";
import { updateScore } from "./scoring";

type Application = { id: string; eligibility?: Eligibility };

/** Joining again changes nothing. */
export async function joinChampionship(
  context: CallerContext,
  { id, eligibility }: Application,
): Promise<void> {
  const { db, clock, userId } = context;
  const { championship, entry: earlier } = await readAccessible(context, id);
  if (earlier?.state === "withdrawn")
    throw new ApiError(409, "WITHDRAWN", "Withdrawing after the start is final.");
  if (earlier) return;
  await requireFreePlace(context, championship);

  const { kind, feeCents } = championship;
  const entry = await db
    .insertInto("championshipEntry")
    .values({
      id: randomUUID(),
      championshipId: id,
      userId,
      teamId: kind === "team" ? await requireTeamId(context) : null,
      heightCm: kind === "weightLoss" ? requireEligible(eligibility, clock.nowMs()).heightCm : null,
      state: "pending",
      reservedAtMs: clock.nowMs(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (feeCents === null) await admit(context, { championship, entry });
}

/** A reservation that has lapsed is renewed while a place is free. */
export function payEntry(context: CallerContext, id: string): Promise<PaymentRow> {
  return startPayment(context, async (db) => {
    const { championship, entry } = await readOwnParticipation({ ...context, db }, id);
    const { name, feeCents, currency } = championship;
    if (entry.state !== "pending" || feeCents === null) throw notInThisState(championship);
    await requireFreePlace({ ...context, db }, championship);

    const nowMs = context.clock.nowMs();
    if (entry.reservedAtMs + RESERVATION_MS <= nowMs)
      await updateEntry(db, entry.id, { reservedAtMs: nowMs });
    return {
      purpose: "entry",
      itemId: entry.id,
      userId: entry.userId,
      amountCents: feeCents,
      currency,
      description: name,
    };
  });
}

/** Money that comes late still counts, if a place is free and results are still taken. */
export async function honourEntry(context: DbAndClock, entryId: string): Promise<boolean> {
  const participation = await findParticipation(context, entryId);
  if (participation?.entry.state !== "pending") return false;

  const { championship, entry } = participation;
  const isInTime =
    championship.state === "open" || takesResults(championship, context.clock.nowMs());
  if (!isInTime || !(await hasPlaceFor(context, championship, entry.userId))) return false;
  await admit(context, participation);
  return true;
}

/** After the start the entry is kept, so that nobody rejoins to change teams or shed a rejection. */
export async function withdrawEntry(context: CallerContext, { id }: { id: string }): Promise<void> {
  const { db, userId } = context;
  const championship = await readPublished(context, id);
  const entry = await findOwnEntry(context, id);
  if (!entry) return;
  if (!isRunning(championship.state)) throw notInThisState(championship);

  if (championship.state === "open" || entry.state === "pending") {
    await oweRefund(db, { purpose: "entry", itemId: entry.id });
    await db.deleteFrom("championshipEntry").where("id", "=", entry.id).execute();
  } else {
    await dropUndecided(db, { entryId: entry.id });
    await updateEntry(db, entry.id, { state: "withdrawn" });
    recheckAthletes(db, [userId]);
  }
}

/** A step of deleting an account. Fees for what has not started go back. */
export async function leaveChampionships({ db, clock }: DbAndClock, userId: string): Promise<void> {
  const unstarted = await db
    .selectFrom("championshipEntry")
    .innerJoin("championship", "championship.id", "championshipId")
    .select("championshipEntry.id")
    .where("userId", "=", userId)
    .where("startAtMs", ">", clock.nowMs())
    .execute();
  for (const { id } of unstarted) await oweRefund(db, { purpose: "entry", itemId: id });
  await db.deleteFrom("championshipEntry").where("userId", "=", userId).execute();
  await leaveTeam(db, userId);
}

async function admit({ db }: DbAndClock, participation: Participation): Promise<void> {
  await updateEntry(db, participation.entry.id, { state: "valid" });
  await updateScore(db, participation);
}

async function requireFreePlace(context: CallerContext, championship: Championship): Promise<void> {
  if (!takesEntries(championship.state)) throw notInThisState(championship);
  if (!(await hasPlaceFor(context, championship, context.userId))) {
    throw new ApiError(409, "CHAMPIONSHIP_FULL", "Every place is taken.");
  }
}

async function hasPlaceFor(
  { db, clock }: DbAndClock,
  { id, capacity }: Championship,
  userId: string,
): Promise<boolean> {
  const { takenCount } = await db
    .selectFrom("championshipEntry")
    .select(db.fn.countAll<number>().as("takenCount"))
    .where("championshipId", "=", id)
    .where("userId", "!=", userId)
    .where(holdsPlace(clock.nowMs()))
    .executeTakeFirstOrThrow();
  return takenCount < capacity;
}

async function requireTeamId({ db, userId }: CallerContext): Promise<string> {
  const team = await findTeamOf(db, userId);
  if (!team) throw new ApiError(409, "NEEDS_TEAM", "Create or join a team first.");
  return team.id;
}

function requireEligible(eligibility: Eligibility | undefined, nowMs: number): Eligibility {
  if (
    !eligibility ||
    !isAdult(eligibility.birthDay, utcDay(nowMs)) ||
    eligibility.kg < lowestHealthyKg(eligibility.heightCm)
  ) {
    throw new ApiError(422, "NOT_ELIGIBLE", "This takes an age of 18 and a BMI of 18.5.");
  }
  return eligibility;
}
