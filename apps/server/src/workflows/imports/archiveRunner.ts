import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import { leaseArchive, setLease, type ArchiveRow } from "../../features/imports/archiveQueries";
import { importArchive } from "./importArchive";

const POLL_EVERY_MS = 500;
/** After a crash or a failure, the archive is taken up again this much later. */
const LEASE_MS = 15 * SECOND_MS;
const ARCHIVES_AT_ONCE = 3;

/**
 * Works through the waiting archives, and returns what stops it. It is no job, because an athlete
 * watches for it to start, instances share the work, and a shutdown cannot wait for its end.
 */
export function startArchiveRunner(context: ServerContext): () => Promise<void> {
  const { db, clock, logger } = context;
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = new Set<Promise<unknown>>();
  const report = (error: unknown) => logger.error({ error }, "archive import failed");

  async function run(archive: ArchiveRow): Promise<void> {
    const renew = () => setLease(db, archive.id, clock.nowMs() + LEASE_MS).catch(report);
    const renewal = setInterval(renew, LEASE_MS / 3);
    await importArchive(context, archive, signal).finally(() => clearInterval(renewal));
    if (signal.aborted) await setLease(db, archive.id, 0);
  }

  async function startNext(): Promise<void> {
    const archive = await leaseArchive(db, clock.nowMs(), clock.nowMs() + LEASE_MS);
    if (!archive) return;
    const work = run(archive)
      .catch(report)
      .finally(() => running.delete(work));
    running.add(work);
  }

  async function poll(): Promise<void> {
    while (await sleep(POLL_EVERY_MS, true, { signal }).catch(() => false)) {
      if (running.size < ARCHIVES_AT_ONCE) await startNext().catch(report);
    }
  }

  const polling = poll();
  return async () => {
    stopping.abort();
    await polling;
    await Promise.all(running);
  };
}
