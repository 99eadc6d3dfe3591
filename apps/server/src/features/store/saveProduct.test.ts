import { startStore } from "@stomp/dev/testing/money";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { expect, test } from "vitest";

test("adding stock does not undo a sale made meanwhile", async () => {
  const shop = await startStore({ stock: 5 });
  await (await shop.addBuyer()).buy();

  await shop.operator.saveProduct({
    ...shop.product,
    variants: shop.product.variants.map((variant) => ({ ...variant, stock: 15 })),
  });

  expect(await shop.readStock()).toBe(14);
});

test("a repeated save adds its stock once", async () => {
  const { operator, product, readStock } = await startStore({ stock: 5 });
  const variants = product.variants.map((variant) => ({ ...variant, stock: 15 }));

  await operator.saveProduct({ ...product, variants });
  await operator.saveProduct({ ...product, variants });

  expect(await readStock()).toBe(15);
});

test.each([
  ["listed", true, 200],
  ["hidden", false, 404],
])("a %s product's photo follows it", async (_, isListed, status) => {
  const shop = await startStore();
  const photoId = await uploadPhoto(shop.keeper);

  await shop.operator.saveProduct({ ...shop.product, isListed, photoIds: [photoId] });

  expect((await (await shop.signIn()).fetch(`/media/${photoId}`)).status).toBe(status);
});

test("the operator cannot publish an athlete's photo", async () => {
  const shop = await startStore();
  const photoIds = [await uploadPhoto(await shop.signIn())];

  await expect(shop.operator.saveProduct({ ...shop.product, photoIds })).rejects.toMatchObject({
    code: "NOT_FOUND",
  });
});
