import { oneAtATime } from "@stomp/phone/src/data/oneAtATime";
import type { LocalDb, SqlValue } from "@stomp/phone/src/device/localDb";

type Engine = {
  execute(statement: string, values: SqlValue[]): unknown[];
  afterCommit?(): Promise<void>;
  close(): void;
  removeFile(): Promise<void>;
};

/** The phone's database interface on a SQLite engine that answers at once. */
export function localDbOn(engine: Engine): LocalDb {
  const inTurn = oneAtATime();
  const run = async <Row>(statement: string, values: SqlValue[] = []) =>
    engine.execute(statement, values) as Row[];
  const close = () => inTurn(async () => engine.close());
  return {
    read: run,
    transaction: (work) =>
      inTurn(async () => {
        await run("BEGIN");
        try {
          await work({ run });
          await run("COMMIT");
        } catch (error) {
          await run("ROLLBACK");
          throw error;
        }
        await engine.afterCommit?.();
      }),
    close,
    erase: () => close().then(engine.removeFile),
  };
}
