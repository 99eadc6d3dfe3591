import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { runExpo } from "../expo";

const HERMES_SIGNATURE = "c61fbc03c103191f";

let output: string;

beforeAll(async () => {
  output = await mkdtemp(join(tmpdir(), "stomp-bundles-"));
  await runExpo("apps/phone", [
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--source-maps",
    "--output-dir",
    output,
  ]);
  return () => rm(output, { recursive: true });
});

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  async function readOutput(ending: string) {
    const folder = join(output, "_expo/static/js", platform);
    return readFile(
      join(
        folder,
        (await readdir(folder)).find((name) => name.endsWith(ending))!,
      ),
    );
  }

  test("is Hermes bytecode", async () => {
    expect((await readOutput(".hbc")).subarray(0, 8).toString("hex")).toBe(HERMES_SIGNATURE);
  });

  test("holds the app and the shared packages, and nothing of dev or the server", async () => {
    const { sources } = JSON.parse(String(await readOutput(".hbc.map")));

    const workspaces = sources.flatMap(
      (path: string) => path.match(/^\/(apps\/\w+|packages|dev|test|bench)\//)?.[1] ?? [],
    );

    expect(new Set(workspaces)).toEqual(new Set(["apps/phone", "packages"]));
  });
});
