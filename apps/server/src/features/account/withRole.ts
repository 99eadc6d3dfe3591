import type { Role } from "@stomp/contract/account/schemas";
import { signedIn } from "../../http/procedures";
import { requireRole } from "./roles";

/** For the handlers that only holders of the role may call. */
export function withRole(role: Role) {
  return signedIn.use(async ({ context, next }) => {
    await requireRole(context.db, context.userId, role);
    return next();
  });
}
