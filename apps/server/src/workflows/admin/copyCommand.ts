import { existsSync } from "node:fs";
import { copyFromSqlite } from "../../db/copyFromSqlite";
import { sqlitePath } from "../../db/open";
import { readVariables, storageVariables } from "../../settings";
import { CommandError, withDatabase, type Command } from "./command";

export const copyToPostgresCommand: Command = {
  name: "copy-to-postgres",
  parameters: [],
  async run(_, environment) {
    const { DATA_DIR, DATABASE_URL } = readVariables(environment, storageVariables);
    if (!DATABASE_URL)
      throw new CommandError("Set DATABASE_URL to the PostgreSQL database to fill.");
    if (!existsSync(sqlitePath(DATA_DIR)))
      throw new CommandError(`There is no database in ${DATA_DIR}.`);

    const rowCount = await withDatabase(environment, async (target) => {
      const hasAccounts = await target.selectFrom("user").select("id").limit(1).executeTakeFirst();
      if (hasAccounts) throw new CommandError("That PostgreSQL database already has accounts.");
      return withDatabase({ DATA_DIR }, (source) => copyFromSqlite(source, target));
    });
    return `Copied ${rowCount} rows. Keep DATA_DIR, which still holds the photos.`;
  },
};
