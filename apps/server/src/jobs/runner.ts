import { randomUUID } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@stomp/rules/time";
import type { ServerContext } from "../context";
import type { Job } from "./job";

const POLL_EVERY_MS = 15 * SECOND_MS;
/** After a crash or a failure, the job is taken up again this much later. */
const LEASE_MS = 2 * MINUTE_MS;

export type JobRunner = { runDue(): Promise<void>; stop(): Promise<void> };

export function startJobs(context: ServerContext, jobs: Job[]): JobRunner {
  const running = new Map<Job, Promise<void>>();

  function start(job: Job): Promise<void> {
    const run =
      running.get(job) ??
      runIfDue(context, job)
        .catch((error) => context.logger.error({ error, job: job.name }, "job failed"))
        .finally(() => running.delete(job));
    running.set(job, run);
    return run;
  }

  const timer = setInterval(() => jobs.forEach(start), POLL_EVERY_MS);
  return {
    async runDue() {
      await Promise.all(running.values());
      for (const job of jobs) await start(job);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(running.values());
    },
  };
}

/** Of several instances, only the one whose update takes the lease runs the job. */
async function runIfDue(context: ServerContext, { name, everyMs, run }: Job): Promise<void> {
  const { db, clock, logger } = context;
  const [nowMs, leaseId] = [clock.nowMs(), randomUUID()];
  const lease = { leaseId, leasedUntilMs: nowMs + LEASE_MS };
  const claimed = await db
    .insertInto("job")
    .values({ name, dueAtMs: 0, ...lease })
    .onConflict((conflict) =>
      conflict
        .column("name")
        .doUpdateSet(lease)
        .where("job.dueAtMs", "<=", nowMs)
        .where("job.leasedUntilMs", "<=", nowMs),
    )
    .returning("name")
    .executeTakeFirst();
  if (!claimed) return;

  const ownLease = db.updateTable("job").where("name", "=", name).where("leaseId", "=", leaseId);
  const renewal = setInterval(() => {
    ownLease
      .set({ leasedUntilMs: clock.nowMs() + LEASE_MS })
      .execute()
      .catch((error) => logger.warn({ error, job: name }, "lease not renewed"));
  }, LEASE_MS / 4);
  try {
    await run(context);
  } finally {
    clearInterval(renewal);
  }
  const dueAtMs = (Math.floor(nowMs / everyMs) + 1) * everyMs;
  await ownLease.set({ dueAtMs, leaseId: null, leasedUntilMs: 0 }).execute();
  logger.info({ job: name }, "job done");
}
