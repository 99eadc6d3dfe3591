import { randomInt } from "node:crypto";
import type { CodeReport } from "@stomp/contract/credits/endpoints";
import type { ServerContext } from "../../context";
import type { Db, Tables } from "../../db/database";
import { sumCredits } from "./ledger";

/** Without the characters that are mistaken for each other. */
const CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";
const CODE_LENGTH = 8;

type Code = Tables["referralCode"];

export async function findOrAddCode(db: Db, terms: Omit<Code, "code">): Promise<Code> {
  const existing = await findOwnCode(db, terms);
  if (existing) return existing;
  const code = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join("");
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

/** Letter case, spaces and hyphens make no difference. */
export function findCode(db: Db, typed: string): Promise<Code | undefined> {
  return db
    .selectFrom("referralCode")
    .selectAll()
    .where("code", "=", typed.replace(/[\s-]/g, "").toUpperCase())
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
