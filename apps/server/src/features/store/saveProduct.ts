import type { ProductDraft } from "@stomp/contract/store/schemas";
import type { CallerContext } from "../../context";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { notFound } from "../../http/errors";
import { requireOwnMedia } from "../media/access";

export async function saveProduct(
  { db, userId: operatorId, clock }: CallerContext,
  draft: ProductDraft,
): Promise<void> {
  const { id, name, description, priceCents, isListed } = draft;
  const changes = { name, description, priceCents, isListed: toFlag(isListed) };
  await db
    .insertInto("product")
    .values({ id, ...changes, createdAtMs: clock.nowMs() })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(changes))
    .execute();
  await replaceVariants(db, draft);
  await replacePhotos(db, operatorId, draft);
}

async function replaceVariants(db: Db, { id: productId, variants }: ProductDraft): Promise<void> {
  const removed = await db
    .deleteFrom("productVariant")
    .where("productId", "=", productId)
    .returning(["id", "stock"])
    .execute();
  const rows = variants.map((variant, position) => {
    const present = removed.find(({ id }) => id === variant.id);
    const stock = present ? stockAfterEdit(present.stock, variant) : variant.stock;
    return { id: variant.id, productId, position, size: variant.size, stock };
  });
  const added = await db
    .insertInto("productVariant")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .execute();
  if (added.length < rows.length) throw notFound("size of this product");
}

/** Moving by the difference keeps sales made meanwhile, and the cap keeps a repeated save from adding twice. */
function stockAfterEdit(
  presentStock: number,
  { stock, seenStock }: ProductDraft["variants"][number],
): number {
  if (stock === seenStock) return presentStock;
  return Math.max(0, Math.min(stock, presentStock + stock - seenStock));
}

async function replacePhotos(
  db: Db,
  operatorId: string,
  { id: productId, photoIds }: ProductDraft,
): Promise<void> {
  const removed = await db
    .deleteFrom("productPhoto")
    .where("productId", "=", productId)
    .returning("mediaId")
    .execute();
  // The photos that the product already had may be another operator's.
  const newIds = photoIds.filter((id) => !removed.some(({ mediaId }) => mediaId === id));
  await requireOwnMedia(db, operatorId, newIds);
  if (photoIds.length === 0) return;
  await db
    .insertInto("productPhoto")
    .values(photoIds.map((mediaId, position) => ({ productId, position, mediaId })))
    .execute();
}
