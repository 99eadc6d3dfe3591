import { DAY_MS } from "@stomp/rules/time";
import type { Job } from "../../jobs/job";
import { listUploadsBefore, removeUpload } from "./uploads";

const REPORT_LIFE_MS = 30 * DAY_MS;

/** Also removes the uploads that a crash left behind. */
export const forgetOldImports: Job = {
  name: "forgetOldImports",
  everyMs: DAY_MS,
  async run({ db, clock, settings }) {
    const nowMs = clock.nowMs();
    await db
      .deleteFrom("archiveImport")
      .where("createdAtMs", "<", nowMs - REPORT_LIFE_MS)
      .execute();

    const oldIds = await listUploadsBefore(settings, nowMs - DAY_MS);
    const running = await db
      .selectFrom("archiveImport")
      .select("id")
      .where("state", "=", "running")
      .execute();
    for (const id of oldIds) {
      if (!running.some((archive) => archive.id === id)) await removeUpload(settings, id);
    }
  },
};
