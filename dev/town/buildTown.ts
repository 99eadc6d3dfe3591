import type { RunningServer } from "@stomp/server/server";
import { addAthletes } from "./athletes";
import { addChampionships } from "./championships";
import { addHealth } from "./health";
import { addMessages } from "./messages";
import { addProfessionals } from "./professionals";
import { addRoutes } from "./routes";
import { addSocial } from "./social";
import { addStore } from "./store";

/** Fills an empty server with a made-up town, through the real use cases. */
export async function buildTown(server: RunningServer): Promise<void> {
  const town = await addAthletes(server);
  await addHealth(town);
  await addRoutes(town);
  await addSocial(town);
  await addMessages(town);
  await addStore(town);
  await addChampionships(town);
  await addProfessionals(town);
}
