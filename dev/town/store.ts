import type { Town } from "./town";

export const addStore: (town: Town) => Promise<void> = async () => {};
