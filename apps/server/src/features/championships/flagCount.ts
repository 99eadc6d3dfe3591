import type { CallerContext } from "../../context";
import { readManaged } from "./championships";

export async function countFlags(context: CallerContext, id: string): Promise<{ count: number }> {
  await readManaged(context, id);
  return context.db
    .selectFrom("championshipEntry")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("championshipId", "=", id)
    .where("state", "=", "flagged")
    .executeTakeFirstOrThrow();
}
