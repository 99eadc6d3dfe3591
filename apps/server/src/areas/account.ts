import { avatarUse } from "../features/account/avatars";
import { accountHandlers } from "../features/account/handlers";
import { suspensionGuard } from "../features/account/suspension";
import { finishDeletions } from "../workflows/account/deleteAccount";
import { exportRoutes } from "../workflows/account/exportAccount";
import { forgetFormerHolders } from "../workflows/account/formerHolders";
import { accountWorkflowHandlers } from "../workflows/account/handlers";
import type { Area } from "./area";

export const account = {
  handlers: { ...accountHandlers, ...accountWorkflowHandlers },
  routes: [suspensionGuard, exportRoutes],
  jobs: [finishDeletions, forgetFormerHolders],
  mediaUses: [avatarUse],
} satisfies Area;
