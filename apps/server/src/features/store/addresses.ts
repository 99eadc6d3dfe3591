import type { SavedAddress } from "@stomp/contract/store/schemas";
import type { CallerContext } from "../../context";
import type { Db } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";

const MAX_ADDRESSES = 20;

/** The one saved last comes first. */
export function listAddresses(db: Db, userId: string): Promise<SavedAddress[]> {
  return db
    .selectFrom("address")
    .select(["id", "recipient", "line1", "line2", "city", "postcode", "country"])
    .where("userId", "=", userId)
    .orderBy("savedAtMs", "desc")
    .execute();
}

export async function saveAddress(
  { db, userId, clock }: CallerContext,
  address: SavedAddress,
): Promise<void> {
  const others = (await listAddresses(db, userId)).filter(({ id }) => id !== address.id);
  if (others.length >= MAX_ADDRESSES)
    throw new ApiError(
      409,
      "TOO_MANY_ADDRESSES",
      `An account can keep ${MAX_ADDRESSES} addresses.`,
    );

  const values = { ...address, userId, savedAtMs: clock.nowMs() };
  const saved = await db
    .insertInto("address")
    .values(values)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(values).where("address.userId", "=", userId),
    )
    .returning("id")
    .executeTakeFirst();
  if (!saved) throw notFound("address");
}

export async function deleteAddress(db: Db, userId: string, id: string): Promise<void> {
  await db.deleteFrom("address").where("id", "=", id).where("userId", "=", userId).execute();
}
