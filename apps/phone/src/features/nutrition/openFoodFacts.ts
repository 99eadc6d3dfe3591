import { MAX_FOOD_NAME_LENGTH } from "@stomp/contract/nutrition/schemas";
import type { Food } from "@stomp/rules/nutrition/nutrients";
import * as z from "zod";
import { createHttp } from "../../data/http";
import type { FoodFactsService } from "../../device/health";

const KILOJOULES_PER_KCAL = 4.184;
const MAX_KCAL_PER_100_G = 950;

/** Volunteers enter the data, so a figure may be text, missing or impossible. */
function figureUpTo(max: number) {
  const numeric = z.union([z.number(), z.string().trim().min(1).transform(Number)]);
  return numeric.pipe(z.number().min(0).max(max)).optional().catch(undefined);
}

const label = z.string().trim().catch("");

const product = z.object({
  product_name: label,
  brands: label,
  serving_size: label,
  serving_quantity: figureUpTo(2000),
  nutriments: z
    .object({
      "energy-kcal_100g": figureUpTo(MAX_KCAL_PER_100_G),
      energy_100g: figureUpTo(MAX_KCAL_PER_100_G * KILOJOULES_PER_KCAL),
      proteins_100g: figureUpTo(100),
      carbohydrates_100g: figureUpTo(100),
      fat_100g: figureUpTo(100),
    })
    .catch({}),
});
const reply = z.object({ product: product.optional() });

/** Null for a product that is unknown or has no calories stated. Throws if the service cannot answer. */
export async function findProduct(
  service: FoodFactsService,
  barcode: string,
): Promise<Food | null> {
  const path = `/api/v2/product/${barcode}?fields=${Object.keys(product.shape).join(",")}`;
  const response = await createHttp(service)(path, {
    headers: { "User-Agent": service.userAgent },
  });
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`Open Food Facts answered ${response.status}.`);
  const found = reply.parse(await response.json()).product;
  return found ? foodOf(found, barcode) : null;
}

function foodOf({ nutriments, ...found }: z.infer<typeof product>, barcode: string): Food | null {
  const kilojoules = nutriments.energy_100g;
  const kcal = nutriments["energy-kcal_100g"] ?? (kilojoules && kilojoules / KILOJOULES_PER_KCAL);
  if (kcal === undefined) return null;

  const name = [found.product_name || barcode, found.brands.split(",")[0]]
    .filter(Boolean)
    .join(", ");
  const grams = found.serving_quantity;
  return {
    name: name.slice(0, MAX_FOOD_NAME_LENGTH),
    per100G: {
      kcal,
      proteinG: nutriments.proteins_100g ?? 0,
      carbG: nutriments.carbohydrates_100g ?? 0,
      fatG: nutriments.fat_100g ?? 0,
    },
    portions: grams && found.serving_size ? [{ name: found.serving_size, grams }] : [],
  };
}
