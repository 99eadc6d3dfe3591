import type { Town } from "./town";

export const addChampionships: (town: Town) => Promise<void> = async () => {};
