import {
  STORE_NOTIFICATIONS_PATH,
  subscriptionHandlers,
  subscriptionRoutes,
} from "../features/subscription/handlers";
import { checkEndingPurchases } from "../features/subscription/jobs";
import type { Area } from "./area";

export const subscription = {
  handlers: subscriptionHandlers,
  routes: [subscriptionRoutes],
  publicPaths: [STORE_NOTIFICATIONS_PATH],
  jobs: [checkEndingPurchases],
} satisfies Area;
