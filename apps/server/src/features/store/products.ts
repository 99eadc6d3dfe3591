import type { Product } from "@stomp/contract/store/schemas";
import { groupBy } from "@stomp/rules/lists";
import type { ServerContext } from "../../context";
import type { Tables } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";

type Context = Pick<ServerContext, "db" | "pricing">;

export async function listProducts(
  context: Context,
  which: "listed" | "all",
  cursor?: string,
): Promise<Page<Product>> {
  let query = context.db.selectFrom("product").selectAll();
  if (which === "listed") query = query.where("isListed", "=", 1);
  const page = await newestFirstPage(query, { time: "createdAtMs", id: "id" }, cursor);
  return { ...page, items: await withDetails(context, page.items) };
}

export async function readListedProduct(context: Context, id: string): Promise<Product> {
  const rows = await context.db
    .selectFrom("product")
    .selectAll()
    .where("id", "=", id)
    .where("isListed", "=", 1)
    .execute();
  const [product] = await withDetails(context, rows);
  if (!product) throw notFound("product");
  return product;
}

async function withDetails(
  { db, pricing }: Context,
  rows: Tables["product"][],
): Promise<Product[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const variants = await db
    .selectFrom("productVariant")
    .selectAll()
    .where("productId", "in", ids)
    .orderBy("position")
    .execute();
  const photos = await db
    .selectFrom("productPhoto")
    .selectAll()
    .where("productId", "in", ids)
    .orderBy("position")
    .execute();
  const variantsByProduct = groupBy(variants, ({ productId }) => productId);
  const photosByProduct = groupBy(photos, ({ productId }) => productId);
  return rows.map((row) => ({
    ...row,
    currency: pricing.currency,
    isListed: row.isListed === 1,
    variants: variantsByProduct.get(row.id) ?? [],
    photoIds: photosByProduct.get(row.id)?.map(({ mediaId }) => mediaId) ?? [],
  }));
}
