import type { CodeReport } from "@stomp/contract/credits/endpoints";
import type { ServerContext } from "../../context";
import type { Db, Tables } from "../../db/database";
import { codeOfTyped, newReadableCode } from "../../readableCode";
import { sumCredits } from "./ledger";

const CODE_LENGTH = 8;

type Code = Tables["referralCode"];

export async function findOrAddCode(db: Db, terms: Omit<Code, "code">): Promise<Code> {
  const existing = await findOwnCode(db, terms);
  if (existing) return existing;
  const code = newReadableCode(CODE_LENGTH);
  return db
    .insertInto("referralCode")
    .values({ ...terms, code })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findOwnCode(
  db: Db,
  { userId, kind }: Pick<Code, "userId" | "kind">,
): Promise<Code | undefined> {
  return db
    .selectFrom("referralCode")
    .selectAll()
    .where("userId", "=", userId)
    .where("kind", "=", kind)
    .executeTakeFirst();
}

export function findCode(db: Db, typed: string): Promise<Code | undefined> {
  return db
    .selectFrom("referralCode")
    .selectAll()
    .where("code", "=", codeOfTyped(typed))
    .executeTakeFirst();
}

export async function reportOn(
  { db, pricing }: Pick<ServerContext, "db" | "pricing">,
  { code, userId, kind, rewardCents }: Code,
): Promise<CodeReport> {
  const counts = await db
    .selectFrom("referral")
    .select([
      db.fn.countAll<number>().as("signUpCount"),
      db.fn.count<number>("rewardedAtMs").as("conversionCount"),
    ])
    .where("code", "=", code)
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    code,
    currency: pricing.currency,
    rewardCents: rewardCents ?? pricing.referralRewardCents,
    welcomeCents: pricing.referralRewardCents,
    earnedCents: await sumCredits(db, userId, kind),
  };
}
