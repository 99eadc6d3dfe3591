import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { runExpo } from "../expo";

/** Generates both native projects from a copy of the app, since prebuild rewrites its package.json. */
export async function prebuild(settings = {}) {
  const root = await mkdtemp(join(tmpdir(), "stomp-prebuild-"));
  const project = join(root, "apps/phone");
  await cp("apps/phone", project, { recursive: true });
  await symlink(resolve("node_modules"), join(root, "node_modules"));
  await runExpo(project, ["prebuild", "--no-install", "--clean"], settings);
  return {
    read: (path: string) => readFile(join(project, path), "utf8"),
    remove: () => rm(root, { recursive: true }),
  };
}
