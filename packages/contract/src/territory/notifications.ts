import * as z from "zod";
import { defineNotification } from "../notifications/kind";

/** Its count is the number of cells, and `cellKey` is one of them. It never says who took them. */
export const territoryLost = defineNotification(
  "territoryLost",
  z.object({ cause: z.enum(["taken", "faded"]), cellKey: z.int() }),
);
