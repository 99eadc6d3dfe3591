import { findProduct } from "./openFoodFacts";

const BARCODE = "2000000000015";

function serviceAnswering(body: object, status = 200) {
  const requests: Request[] = [];
  async function fetch(url: string, init?: RequestInit) {
    requests.push(new Request(url, init));
    return Response.json(body, { status });
  }
  return {
    serverUrl: "https://food-facts.invalid",
    userAgent: "Stomp/1 (ops@example.com)",
    fetch,
    requests,
  };
}

function findWith(nutriments: object) {
  return findProduct(
    serviceAnswering({ status: 1, product: { product_name: "Bar", nutriments } }),
    BARCODE,
  );
}

test("a look-up names the barcode and the app", async () => {
  const service = serviceAnswering({ status: 0 }, 404);

  await findProduct(service, BARCODE);

  expect(service.requests[0]?.url).toContain(`/api/v2/product/${BARCODE}?fields=product_name,`);
  expect(service.requests[0]?.headers.get("User-Agent")).toBe(service.userAgent);
});

test("figures that come as text are read as numbers", async () => {
  const food = await findWith({ "energy-kcal_100g": "375", proteins_100g: "4.8", fat_100g: "" });

  expect(food?.per100G).toEqual({ kcal: 375, proteinG: 4.8, carbG: 0, fatG: 0 });
});

test("impossible calories give way to the kilojoules", async () => {
  const food = await findWith({ "energy-kcal_100g": 1674, energy_100g: 1674 });

  expect(food?.per100G.kcal).toBeCloseTo(400, 0);
});

test("a product without any energy is not offered as free of calories", async () => {
  expect(await findWith({})).toBeNull();
});

test("an unknown barcode finds nothing", async () => {
  expect(await findProduct(serviceAnswering({ status: 0 }, 404), BARCODE)).toBeNull();
});

test("a busy service is a failure, not an unknown product", async () => {
  await expect(findProduct(serviceAnswering({}, 503), BARCODE)).rejects.toThrow("503");
});
