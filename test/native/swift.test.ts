import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { beforeAll, describe, expect, test } from "vitest";
import { prebuild } from "./prebuild";

const FOLDERS = ["apps/phone/targets/watch", "apps/phone/modules/database-folder/ios"];
const FILES = FOLDERS.flatMap((folder) =>
  readdirSync(folder).map((name) => join(folder, name)),
).filter((path) => path.endsWith(".swift"));

registerDynamicLanguage({ swift });

/** The parser marks what it cannot place, and puts in an empty token where one is missing. */
function faultsIn(node: SgNode): string[] {
  const { start, end } = node.range();
  const isFault = node.kind() === "ERROR" || start.index === end.index;
  return isFault ? [`line ${start.line + 1}: ${node.kind()}`] : node.children().flatMap(faultsIn);
}

const syntaxErrorsOf = (source: string) => faultsIn(parse("swift", source).root());

test.each(FILES)("%s is valid Swift syntax", (path) => {
  expect(syntaxErrorsOf(readFileSync(path, "utf8"))).toEqual([]);
});

test.each(["struct Run { func start() {", "let pace = = 3", "func stop() { end(1 }"])(
  "the check refuses %s",
  (source) => {
    expect(syntaxErrorsOf(source)).not.toEqual([]);
  },
);

describe("the generated app delegate", () => {
  let appDelegate: string;

  beforeAll(async () => {
    const projects = await prebuild();
    appDelegate = await projects.read("ios/Stomp/AppDelegate.swift");
    return projects.remove;
  });

  test("is valid Swift syntax", () => {
    expect(syntaxErrorsOf(appDelegate)).toEqual([]);
  });

  test("starts the JavaScript for a launch without a scene", () => {
    const [launch] = appDelegate.match(/let factory = .*?return /s)!;

    expect(launch).toContain("factory.rootViewFactory.initializeReactHost(");
  });

  test("leaves the screens to the scene", () => {
    expect(appDelegate).not.toContain("startReactNative");
  });
});
