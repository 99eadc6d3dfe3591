import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The dev server as a child process, on free ports and a fresh folder. Tests run from the project's root. */
export async function startDevServer({ hasTown = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), "stomp-dev-"));
  const options = [
    "--data",
    folder,
    "--port",
    "0",
    "--controls-port",
    "0",
    ...(hasTown ? [] : ["--no-town"]),
  ];
  const child = fork("dev/server/main.ts", options, {
    execArgv: ["--import", "tsx"],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  const failed = exited.then(() => Promise.reject(new Error("The dev server stopped.")));
  const [addresses] = await Promise.race([once(child, "message"), failed]);

  async function stop() {
    child.kill();
    await exited;
    await rm(folder, { recursive: true, force: true });
  }
  return { ...(addresses as { serverUrl: string; controlsUrl: string }), folder, stop };
}
