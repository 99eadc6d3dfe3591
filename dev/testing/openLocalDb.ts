import { rm } from "node:fs/promises";
import type { LocalDb } from "@stomp/phone/src/device/localDb";
import Sqlite from "better-sqlite3";
import { localDbOn } from "../device/localDbOn";

/** A phone's database on Node, in a file or in ":memory:". */
export function openLocalDb(path: string): LocalDb {
  const database = new Sqlite(path);
  database.pragma("synchronous = OFF");
  return localDbOn({
    execute(statement, values) {
      const prepared = database.prepare(statement);
      if (prepared.reader) return prepared.all(values);
      prepared.run(values);
      return [];
    },
    close: () => database.close(),
    removeFile: () => rm(path),
  });
}
