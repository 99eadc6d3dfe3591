import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startDevServer } from "@stomp/dev/testing/devServer";
import { beforeAll, expect, test } from "vitest";
import { runExpo } from "../expo";
import { startPreview } from "./preview";

const REPLAY_TIMEOUT_MS = 240_000;

let preview: Awaited<ReturnType<typeof startPreview>>;

beforeAll(async () => {
  const site = await mkdtemp(join(tmpdir(), "stomp-preview-"));
  await runExpo("dev/preview", ["export", "--platform", "web", "--output-dir", site]);
  const server = await startDevServer({ hasTown: true });
  preview = await startPreview(site, server);
  return () => Promise.all([preview.stop(), server.stop(), rm(site, { recursive: true })]);
});

test("a newcomer signs in, records the built-in run and captures cells", async () => {
  const phone = await preview.openPhone();
  await phone.signIn("newcomer@example.com");
  await phone.press("Continue");
  await phone.openTab("Record");
  await phone.page.getByLabel("Times as fast").selectOption("60");

  await phone.press("Start");
  await phone.page.getByText("Played 100%").waitFor({ timeout: REPLAY_TIMEOUT_MS });
  await phone.screenshot("test/screenshots/run.png");
  await phone.press("Finish");
  await phone.see(/^[1-9]\d* captured/);
  await phone.screenshot("test/screenshots/summary.png");
  await phone.press("Save");

  await phone.see(/^5\.\d\d km$/);
  await phone.screenshot("test/screenshots/home.png");
  expect(phone.errors).toEqual([]);
});
