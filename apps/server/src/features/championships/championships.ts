import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";
import { stateAt } from "@stomp/rules/championships/championship";
import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import type { CallerContext, ServerContext } from "../../context";
import type { Tables } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";

export type DbAndClock = Pick<ServerContext, "db" | "clock">;

type ChampionshipRow = Tables["championship"];
export type Championship = ChampionshipDraft & Omit<ChampionshipRow, keyof ChampionshipDraft>;

export function championshipOf(row: ChampionshipRow, nowMs: number): Championship {
  return {
    ...row,
    state: stateAt(row, nowMs),
    sports: JSON.parse(row.sports),
    needsPhoto: row.needsPhoto === 1,
  };
}

export async function readPublished({ db, clock }: DbAndClock, id: string): Promise<Championship> {
  const row = await db
    .selectFrom("championship")
    .selectAll()
    .where("id", "=", id)
    .where("state", "!=", "draft")
    .executeTakeFirst();
  if (!row) throw notFound("championship");
  return championshipOf(row, clock.nowMs());
}

export async function findManaged(
  { db, clock, userId }: CallerContext,
  id: string,
): Promise<Championship | null> {
  const row = await db
    .selectFrom("championship")
    .selectAll()
    .where("id", "=", id)
    .where(isManagedBy(userId))
    .executeTakeFirst();
  return row ? championshipOf(row, clock.nowMs()) : null;
}

export async function readManaged(context: CallerContext, id: string): Promise<Championship> {
  const championship = await findManaged(context, id);
  if (!championship) throw notFound("championship");
  return championship;
}

/** Organisers run their own championships, and those whose organiser has gone or lost the role. */
export function isManagedBy(userId: string): Expression<SqlBool> {
  const row = expressionBuilder<Tables, "championship">();
  const organisers = row.selectFrom("userRole").select("role").where("role", "=", "organiser");
  const isOrphaned = row.not(
    row.exists(organisers.whereRef("userRole.userId", "=", "championship.organiserId")),
  );
  return row.and([
    row.exists(organisers.where("userRole.userId", "=", userId)),
    row.or([row("organiserId", "=", userId), isOrphaned]),
  ]);
}

export function notInThisState({ state }: Championship): ApiError {
  return new ApiError(
    409,
    "CHAMPIONSHIP_STATE",
    `The championship (${state}) does not allow that now.`,
  );
}
