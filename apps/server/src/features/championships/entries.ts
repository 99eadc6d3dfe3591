import {
  championshipChanged,
  type ChampionshipEvent,
} from "@stomp/contract/championships/notifications";
import { RESERVATION_MS } from "@stomp/rules/payments/payment";
import { expressionBuilder, type Expression, type Selectable, type SqlBool } from "kysely";
import type { CallerContext } from "../../context";
import type { Db, Tables } from "../../db/database";
import { notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { requirePremium } from "../subscription/subscription";
import { readPublished, type Championship, type DbAndClock } from "./championships";

export type Entry = Selectable<Tables["championshipEntry"]>;
export type Participation = { championship: Championship; entry: Entry };

/** Those that have paid any fee and not left. A rejected one may still win its appeal. */
const ENTERED_STATES = ["valid", "flagged", "rejected"] as const;

export async function findOwnEntry(
  { db, userId }: CallerContext,
  championshipId: string,
): Promise<Entry | null> {
  const entry = await db
    .selectFrom("championshipEntry")
    .selectAll()
    .where("championshipId", "=", championshipId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return entry ?? null;
}

export async function findParticipation(
  context: DbAndClock,
  entryId: string,
): Promise<Participation | null> {
  const entry = await context.db
    .selectFrom("championshipEntry")
    .selectAll()
    .where("id", "=", entryId)
    .executeTakeFirst();
  return entry ? { entry, championship: await readPublished(context, entry.championshipId) } : null;
}

/** The access check for athletes: it takes a subscription, or an entry that has been paid for. */
export async function readAccessible(
  context: CallerContext,
  id: string,
): Promise<{ championship: Championship; entry: Entry | null }> {
  const championship = await readPublished(context, id);
  const entry = await findOwnEntry(context, id);
  const hasPaid =
    championship.feeCents !== null && ENTERED_STATES.some((state) => state === entry?.state);
  if (!hasPaid) await requirePremium(context, context.userId, "championships");
  return { championship, entry };
}

export async function readOwnParticipation(
  context: CallerContext,
  id: string,
): Promise<Participation> {
  const { championship, entry } = await readAccessible(context, id);
  if (!entry) throw notFound("entry");
  return { championship, entry };
}

export async function updateEntry(db: Db, id: string, changes: Partial<Entry>): Promise<void> {
  await db.updateTable("championshipEntry").set(changes).where("id", "=", id).execute();
}

export function hasEntered(): Expression<SqlBool> {
  return expressionBuilder<Tables, "championshipEntry">()(
    "championshipEntry.state",
    "in",
    ENTERED_STATES,
  );
}

export function holdsPlace(nowMs: number): Expression<SqlBool> {
  const entry = expressionBuilder<Tables, "championshipEntry">();
  const isReserved = entry("championshipEntry.state", "=", "pending").and(
    "reservedAtMs",
    ">",
    nowMs - RESERVATION_MS,
  );
  return entry.or([hasEntered(), isReserved]);
}

/** Terms freeze at the first entry, paid or not. */
export async function canEditTerms(db: Db, { id, state }: Championship): Promise<boolean> {
  const entry = await db
    .selectFrom("championshipEntry")
    .select("id")
    .where("championshipId", "=", id)
    .limit(1)
    .executeTakeFirst();
  return !entry && state !== "closed" && state !== "cancelled";
}

export async function listEntrantIds(db: Db, championshipId: string): Promise<string[]> {
  const entries = await db
    .selectFrom("championshipEntry")
    .select("userId")
    .where("championshipId", "=", championshipId)
    .where(hasEntered())
    .execute();
  return entries.map(({ userId }) => userId);
}

export async function tellEntrants(
  { db, clock }: DbAndClock,
  { id, name }: Championship,
  event: ChampionshipEvent,
): Promise<void> {
  const userIds = await listEntrantIds(db, id);
  await notify(db, championshipChanged, {
    userIds,
    params: { id, name, event },
    nowMs: clock.nowMs(),
  });
}
