import { open, type Transaction } from "@op-engineering/op-sqlite";
import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import type { LocalDb, Sql, SqlValue } from "../../device/localDb";

/** Ours, in modules/database-folder. Android has its backups switched off for the whole app. */
type IosDatabaseFolder = { prepare(): string };

export async function openDatabase(name: string): Promise<LocalDb> {
  const database =
    Platform.OS === "ios"
      ? open({ name, location: requireNativeModule<IosDatabaseFolder>("DatabaseFolder").prepare() })
      : open({ name });
  await database.execute("PRAGMA journal_mode = WAL");
  // A large write or sort spills into a temporary file, and on Android SQLite may find no folder for it.
  await database.execute("PRAGMA temp_store = MEMORY");

  const afterTransactions = () => database.transaction(async () => {});
  return {
    read: sqlOn(database).run,
    transaction: (work) =>
      database.transaction(async (transaction) => {
        await work(sqlOn(transaction));
      }),
    close: () => afterTransactions().then(() => database.close()),
    erase: () => afterTransactions().then(() => database.delete()),
  };
}

function sqlOn(target: Pick<Transaction, "execute">): Sql {
  return {
    async run<Row>(statement: string, values?: SqlValue[]) {
      const { rows } = await target.execute(statement, values);
      for (const row of rows) {
        for (const [column, value] of Object.entries(row)) {
          if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
        }
      }
      return rows as Row[];
    },
  };
}
