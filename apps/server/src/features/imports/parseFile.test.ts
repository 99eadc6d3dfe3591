import { tcxOf } from "@stomp/files/testing/deviceFiles";
import { START_MS } from "@stomp/rules/testing/tracks";
import { expect, test } from "vitest";
import { parseFile } from "./parseFile";

test("a distance too large to store is refused with its cause", () => {
  const fixes = [
    { atMs: START_MS, measuredM: 0 },
    { atMs: START_MS + 1000, measuredM: 3 },
  ];

  const { refusals } = parseFile({ bytes: Buffer.from(tcxOf([fixes], { statedM: 1e300 })) });

  expect(refusals).toMatchObject([{ reason: expect.stringContaining("impossible") }]);
});
