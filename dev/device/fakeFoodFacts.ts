import type { FoodFactsService } from "@stomp/phone/src/device/health";
import type { StandInTools } from "./standInTools";

/** Codes that start with 2 are for use inside one shop, so no real product has this one. */
export const KNOWN_BARCODE = "2000000000015";

const OAT_BAR = {
  product_name: "Oat bar",
  brands: "Town Bakery",
  serving_size: "1 bar (40 g)",
  serving_quantity: "40",
  nutriments: { "energy-kcal_100g": 420, proteins_100g: 8, carbohydrates_100g: 62, fat_100g: 15 },
};

/** Answers product reads as Open Food Facts does, and knows one product. */
export function createFakeFoodFacts({ connectivity }: StandInTools): FoodFactsService {
  return {
    serverUrl: "https://food-facts.invalid",
    userAgent: "Stomp (development)",
    async fetch(url) {
      if (!connectivity.state.getState()) throw new TypeError("Network request failed");
      return url.includes(KNOWN_BARCODE)
        ? new Response(JSON.stringify({ status: 1, product: OAT_BAR }))
        : new Response(JSON.stringify({ status: 0 }), { status: 404 });
    },
  };
}
