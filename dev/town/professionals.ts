import type { Town } from "./town";

export const addProfessionals: (town: Town) => Promise<void> = async () => {};
