import type { ProductDraft } from "@stomp/contract/store/schemas";
import type { ServerContext } from "../../context";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { notFound } from "../../http/errors";
import { requireOwnMedia } from "../media/access";

export async function saveProduct(
  { db, clock }: ServerContext,
  operatorId: string,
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

/** Stock moves by as much as the operator changed it, so that an edit cannot undo a sale. */
async function replaceVariants(db: Db, { id: productId, variants }: ProductDraft): Promise<void> {
  const removed = await db
    .deleteFrom("productVariant")
    .where("productId", "=", productId)
    .returning(["id", "stock"])
    .execute();
  const rows = variants.map(({ id, size, stock, seenStock }, position) => {
    const presentStock = removed.find((variant) => variant.id === id)?.stock ?? seenStock;
    return { id, productId, position, size, stock: Math.max(0, presentStock + stock - seenStock) };
  });
  const added = await db
    .insertInto("productVariant")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .execute();
  if (added.length < rows.length) throw notFound("size of this product");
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
