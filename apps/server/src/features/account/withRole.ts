import type { Role } from "@stomp/contract/account/schemas";
import { ApiError } from "../../http/errors";
import { signedIn } from "../../http/procedures";
import { hasRole } from "./roles";

/** For the handlers that only holders of the role may call. */
export function withRole(role: Role) {
  return signedIn.use(async ({ context, next }) => {
    if (!(await hasRole(context.db, context.userId, role)))
      throw new ApiError(403, "FORBIDDEN", `This takes the ${role} role.`);
    return next();
  });
}
