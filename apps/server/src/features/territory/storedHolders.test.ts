import { bboxOf } from "@stomp/contract/territory/endpoints";
import { readMap } from "@stomp/dev/testing/mapView";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { boundsAround } from "@stomp/rules/geo";
import { cellAt } from "@stomp/rules/territory/grid";
import { HOME } from "@stomp/rules/testing/tracks";
import { utcDayNumber } from "@stomp/rules/time";
import { expect, test } from "vitest";
import { up as storeHoldersAsPairs } from "../../db/migrations/470-holders-as-pairs";

test("a cell whose holders were stored as objects keeps them", async () => {
  const server = await startTestServer();
  const holders = [
    { holderId: "one", weight: 600 },
    { holderId: "two", weight: 300 },
  ];
  const summary = {
    cellKey: cellAt(HOME),
    zOrder: 0,
    ownerId: "one",
    totalWeight: 900,
    holders: JSON.stringify(holders),
    utcDay: utcDayNumber(server.clock.nowMs()),
  };
  await server.db.insertInto("cellSummary").values(summary).execute();

  await storeHoldersAsPairs(server.db);

  const { cells } = await readMap(await server.signIn(), bboxOf(boundsAround(HOME, 500)));
  expect(cells).toMatchObject([{ owner: "rival", rivals: [{ weight: 600 }, { weight: 300 }] }]);
});
