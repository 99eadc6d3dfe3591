import { startTestServer } from "@stomp/dev/testing/testServer";
import { HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import { expect, onTestFinished, test, vi } from "vitest";
import { startJobs } from "./runner";

async function startInstances(count, run) {
  const { context, clock } = await startTestServer();
  const runners = Array.from({ length: count }, () =>
    startJobs(context, [{ name: "hourly", everyMs: HOUR_MS, run }]),
  );
  runners.forEach((runner) => onTestFinished(runner.stop));
  return { clock, runDue: () => Promise.all(runners.map((runner) => runner.runDue())) };
}

test("a job runs once a period however many instances there are", async () => {
  const run = vi.fn();
  const { clock, runDue } = await startInstances(4, run);

  await runDue();
  await runDue();
  clock.advance(HOUR_MS);
  await runDue();

  expect(run).toHaveBeenCalledTimes(2);
});

test("a job that failed is tried again within the period", async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error("failed"));
  const { clock, runDue } = await startInstances(1, run);

  await runDue();
  clock.advance(3 * MINUTE_MS);
  await runDue();

  expect(run).toHaveBeenCalledTimes(2);
});
