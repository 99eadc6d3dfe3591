import type { LocalDb, SqlValue } from "@stomp/phone/src/device/localDb";
import { Asset } from "expo-asset";
import initSqlJs from "sql.js";
import wasm from "sql.js/dist/sql-wasm-browser.wasm";
import { localDbOn } from "../device/localDbOn";

/** SQLite in memory, saved to the browser's private file system after each commit. */
export async function openBrowserDatabase(name: string): Promise<LocalDb> {
  const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(wasm).uri });
  const folder = await navigator.storage.getDirectory();
  const file = await folder.getFileHandle(name, { create: true });
  const database = new Database(new Uint8Array(await (await file.getFile()).arrayBuffer()));

  return localDbOn({
    execute(statement: string, values: SqlValue[]) {
      const [result] = database.exec(statement, values);
      return (
        result?.values.map((row) =>
          Object.fromEntries(row.map((value, index) => [result.columns[index], value])),
        ) ?? []
      );
    },
    async afterCommit() {
      const writer = await file.createWritable();
      await writer.write(database.export().slice());
      await writer.close();
    },
    close: () => database.close(),
    removeFile: () => folder.removeEntry(name),
  });
}
