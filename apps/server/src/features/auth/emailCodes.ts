import { randomInt } from "node:crypto";
import type { Language } from "@stomp/contract/account/preferences";
import { EMAIL_CODE_LENGTH } from "@stomp/contract/auth/endpoints";
import { HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import { inTransaction } from "../../db/transaction";
import { ApiError } from "../../http/errors";
import type { RequestContext } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { keyedHash } from "../../keyedHash";
import type { Settings } from "../../settings";
import { codeMail } from "./codeMail";

const CODE_LIFE_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS = 5;

const CODES_PER_ADDRESS: RateLimit = {
  name: "codesPerAddress",
  maxCount: 5,
  windowMs: HOUR_MS,
  message: "An address can get at most 5 codes an hour.",
};
const CODES_PER_NETWORK: RateLimit = {
  name: "codesPerNetwork",
  maxCount: 100,
  windowMs: HOUR_MS,
  message: "One network can ask for at most 100 codes an hour.",
};

type EmailAndCode = { email: string; code: string };

export async function sendEmailCode(
  context: RequestContext,
  email: string,
  language: Language,
): Promise<void> {
  const { db, clock, settings, mailer } = context;
  await spendAllowance(context, CODES_PER_NETWORK, context.ipAddress);
  await spendAllowance(context, CODES_PER_ADDRESS, email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, "0");
  const row = {
    ...hashesOf(settings, { email, code }),
    attemptCount: 0,
    expiresAtMs: clock.nowMs() + CODE_LIFE_MS,
  };
  await db
    .insertInto("emailCode")
    .values(row)
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(row))
    .execute();

  try {
    await mailer.send(codeMail(email, code, language));
  } catch (error) {
    throw new ApiError(503, "MAIL_FAILED", "The email could not be sent. Try again.", error);
  }
}

/** Uses the code up, or throws. A wrong guess is counted even though it throws. */
export async function redeemEmailCode(
  { db, clock, settings }: ServerContext,
  given: EmailAndCode,
): Promise<void> {
  const { emailHash, codeHash } = hashesOf(settings, given);
  const stored = await inTransaction(db, async (db) => {
    const live = await db
      .updateTable("emailCode")
      .set((row) => ({ attemptCount: row("attemptCount", "+", 1) }))
      .where("emailHash", "=", emailHash)
      .where("attemptCount", "<", MAX_ATTEMPTS)
      .where("expiresAtMs", ">", clock.nowMs())
      .returning("codeHash")
      .executeTakeFirst();
    if (live?.codeHash === codeHash)
      await db.deleteFrom("emailCode").where("emailHash", "=", emailHash).execute();
    return live;
  });

  if (!stored)
    throw new ApiError(400, "CODE_EXPIRED", "That code no longer works. Ask for a new one.");
  if (stored.codeHash !== codeHash)
    throw new ApiError(400, "WRONG_CODE", "That is not the code we sent.");
}

function hashesOf(settings: Settings, { email, code }: EmailAndCode) {
  return {
    emailHash: keyedHash(settings, "email", email),
    codeHash: keyedHash(settings, "emailCode", `${email} ${code}`),
  };
}
