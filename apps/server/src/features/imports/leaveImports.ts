import { PROVIDERS } from "@stomp/contract/imports/schemas";
import type { ServerContext } from "../../context";
import { listRunningArchives } from "./archiveQueries";
import { disconnect } from "./integrations";
import { removeUpload } from "./uploads";

/** Call it before deleting an account, outside the transaction. A provider that is down stops nothing. */
export async function leaveImports(context: ServerContext, userId: string): Promise<void> {
  for (const provider of PROVIDERS) {
    await disconnect(context, { userId, provider }).catch((error) =>
      context.logger.warn({ error }, "provider not told"),
    );
  }
  for (const { id } of await listRunningArchives(context.db, userId)) {
    await removeUpload(context.settings, id);
  }
}
