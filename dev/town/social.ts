import type { Town } from "./town";

export const addSocial: (town: Town) => Promise<void> = async () => {};
