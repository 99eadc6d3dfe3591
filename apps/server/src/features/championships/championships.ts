import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";
import { stateAt } from "@stomp/rules/championships/championship";
import { type Expression, expressionBuilder, sql, type SqlBool } from "kysely";
import type { CallerContext, ServerContext } from "../../context";
import type { Tables } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { holdsRole } from "../account/holdsRole";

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

/** Organisers run their own championships, and those whose organiser has gone, lost the role or is suspended. */
export function isManagedBy(userId: string): Expression<SqlBool> {
  const row = expressionBuilder<Tables, "championship">();
  const isOrphaned = row.not(holdsRole(sql.ref("championship.organiserId"), "organiser"));
  return row.and([
    holdsRole(userId, "organiser"),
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
