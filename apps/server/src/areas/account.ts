import { accountHandlers } from "../features/account/handlers";
import { suspensionGuard } from "../features/account/suspension";
import { accountWorkflowHandlers } from "../workflows/account/handlers";
import type { Area } from "./area";

export const account = {
  handlers: { ...accountHandlers, ...accountWorkflowHandlers },
  routes: [suspensionGuard],
} satisfies Area;
