import { ROLES, type Role } from "@stomp/contract/account/schemas";
import { emailAddress } from "@stomp/contract/auth/endpoints";
import type { Db } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { readProfile } from "../../features/account/profile";
import { grantRole, revokeRole } from "../../features/account/roles";
import { findUserByEmail } from "../../features/account/users";
import { CommandError, withDatabase, type Command } from "./command";

export const grantRoleCommand = roleCommand("grant-role", grantRole);
export const revokeRoleCommand = roleCommand("revoke-role", revokeRole);

function roleCommand(
  name: string,
  change: (db: Db, userId: string, role: Role) => Promise<void>,
): Command {
  return {
    name,
    parameters: ["EMAIL", "ROLE"],
    async run([typedEmail, typedRole], environment) {
      const email = emailAddress.safeParse(typedEmail).data;
      if (!email) throw new CommandError(`${typedEmail} is not an email address.`);
      const role = ROLES.find((role) => role === typedRole?.toLowerCase());
      if (!role) throw new CommandError(`The roles are ${ROLES.join(", ")}.`);

      const { roles } = await withDatabase(environment, (db) =>
        inTransaction(db, async (db) => {
          const userId = await findUserByEmail(db, email);
          if (!userId)
            throw new CommandError(`No account has the address ${email}. Sign in with it first.`);
          await change(db, userId, role);
          return readProfile(db, userId);
        }),
      );
      return `${email} is now: ${["athlete", ...roles].join(", ")}`;
    },
  };
}
