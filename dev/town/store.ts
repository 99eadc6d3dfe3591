import { randomUUID } from "node:crypto";
import { inTransaction } from "@stomp/server/db/transaction";
import { grantRole } from "@stomp/server/features/account/roles";
import { uploadPhoto } from "../testing/photos";
import { drawProduct, type ProductPicture } from "./productPictures";
import { athleteOf, type Town, type TownAthlete } from "./town";

type Item = Omit<ProductPicture, "ground"> & {
  name: string;
  description: string;
  priceCents: number;
  stockBySize: Record<string, number>;
  grounds: string[];
};

const CATALOGUE: Item[] = [
  {
    name: "Squeeze bottle",
    description: "600 ml, with a valve that opens one-handed.",
    priceCents: 1200,
    stockBySize: { "": 40 },
    drawing: "bottle",
    colour: "#3bd4c7",
    grounds: ["#d9f3f0"],
  },
  {
    name: "Crew socks",
    description: "Cushioned at heel and toe, with no seam to rub.",
    priceCents: 1400,
    stockBySize: { "35–38": 12, "39–42": 20, "43–46": 9 },
    drawing: "socks",
    colour: "#f3f5f7",
    grounds: ["#6d47d4"],
  },
  {
    name: "Split shorts",
    description: "Light and lined, with a zip pocket that holds a phone still.",
    priceCents: 3200,
    stockBySize: { S: 6, M: 11, L: 8 },
    drawing: "shorts",
    colour: "#2f7de0",
    grounds: ["#d8e9fc"],
  },
  {
    name: "Trail cap",
    description: "Folds into a pocket and dries in minutes.",
    priceCents: 2400,
    stockBySize: { "": 3 },
    drawing: "cap",
    colour: "#38414f",
    grounds: ["#f5c542"],
  },
  {
    name: "Wind jacket",
    description: "A 95 g shell with a hood, for early starts and long descents.",
    priceCents: 7900,
    stockBySize: { S: 4, M: 7, L: 5, XL: 2 },
    drawing: "jacket",
    colour: "#ff9142",
    grounds: ["#ffe9d8", "#232a35"],
  },
  {
    name: "Territory tee",
    description: "A quick-drying mesh tee with three captured cells on the chest.",
    priceCents: 2900,
    stockBySize: { XS: 0, S: 14, M: 4, L: 18, XL: 7 },
    drawing: "tee",
    colour: "#b8f135",
    grounds: ["#232a35", "#2f7d12"],
  },
];

/** riverloop has earned credits, hillloop runs the store, and parkloop has applied to be a partner. */
export async function addStore(town: Town): Promise<void> {
  const { db, clock } = town.server.context;
  const operator = athleteOf(town, "hillloop");
  await inTransaction(db, (db) => grantRole(db, operator.id, "store"));
  for (const item of CATALOGUE) await addProduct(operator, item);

  const { code } = await athleteOf(town, "riverloop").api.credits.getReferral();
  for (const handle of ["nightloop", "tempoloop"]) {
    const { id, api } = athleteOf(town, handle);
    await api.credits.enterCode({ code });
    await api.subscription.redeem({
      store: "appStore",
      receipt: `${id}_${clock.nowMs()}`,
    });
  }
  await athleteOf(town, "parkloop").api.credits.applyAsPartner({
    name: "Park Loop Club",
    pitch: "About sixty of us run every Saturday, and we would share the code in our newsletter.",
  });
}

async function addProduct(
  operator: TownAthlete,
  { stockBySize, drawing, colour, grounds, ...details }: Item,
): Promise<void> {
  const photoIds: string[] = [];
  for (const ground of grounds)
    photoIds.push(await uploadPhoto(operator, await drawProduct({ drawing, colour, ground })));
  const variants = Object.entries(stockBySize).map(([size, stock]) => ({
    id: randomUUID(),
    size,
    stock,
    seenStock: 0,
  }));
  await operator.api.store.operator.saveProduct({
    ...details,
    id: randomUUID(),
    isListed: true,
    photoIds,
    variants,
  });
}
