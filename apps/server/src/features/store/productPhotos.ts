import { expressionBuilder, type AliasedExpression } from "kysely";
import type { Tables } from "../../db/database";
import type { MediaUse } from "../../mediaUse";
import { hasRole } from "../account/roles";

export const productPhotos: MediaUse = {
  async findUsed(db, { mediaIds }) {
    const photos = await db
      .selectFrom("productPhoto")
      .select("mediaId")
      .where("mediaId", "in", mediaIds)
      .execute();
    return photos.map(({ mediaId }) => mediaId);
  },
  async mayView(db, { mediaId, viewerId }) {
    const products = await db
      .selectFrom("productPhoto")
      .innerJoin("product", "product.id", "productId")
      .select("isListed")
      .where("mediaId", "=", mediaId)
      .execute();
    if (products.length === 0) return false;
    return products.some(({ isListed }) => isListed === 1) || hasRole(db, viewerId, "store");
  },
};

/** Selects the first photo of a variant's product. */
export function coverPhoto(): AliasedExpression<string | null, "photoId"> {
  return expressionBuilder<Tables, "productVariant">()
    .selectFrom("productPhoto")
    .select("mediaId")
    .whereRef("productPhoto.productId", "=", "productVariant.productId")
    .orderBy("productPhoto.position")
    .limit(1)
    .$asScalar()
    .as("photoId");
}
