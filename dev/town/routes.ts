import type { Town } from "./town";

export const addRoutes: (town: Town) => Promise<void> = async () => {};
