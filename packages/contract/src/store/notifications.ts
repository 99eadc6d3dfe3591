import { ORDER_STATES } from "@stomp/rules/store/order";
import * as z from "zod";
import { id } from "../common";
import { defineNotification } from "../notifications/kind";

export const orderChanged = defineNotification(
  "orderChanged",
  z.object({ id, state: z.enum(ORDER_STATES) }),
);

export const orderToShip = defineNotification("orderToShip", z.object({}));
