import type { Role } from "@stomp/contract/account/schemas";
import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import type { Tables } from "../../db/database";

const { eb, selectFrom } = expressionBuilder<Tables, never>();

/** A condition for any query. A role gives nothing while its holder is suspended. */
export function holdsRole(userId: string | Expression<string>, role: Role): Expression<SqlBool> {
  const held = selectFrom("userRole")
    .innerJoin("user as holder", "holder.id", "userRole.userId")
    .select("userRole.role")
    .where("userRole.userId", "=", userId)
    .where("userRole.role", "=", role)
    .where("holder.suspensionReason", "is", null);
  // Not `exists`, which PostgreSQL may answer by reading every athlete.
  return eb(held, "is not", null);
}
