import { bboxOf } from "@stomp/contract/territory/endpoints";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { boundsAround, moveBy } from "@stomp/rules/geo";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { HOUR_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";
import { listRecords } from "../../records/records";

const DOORSTEP = moveBy(HOME, 75, 0);
const MIDWAY = moveBy(HOME, 1575, 0);
const fromHome = (startAtMs = START_MS) =>
  trackFrom(HOME, startAtMs).east(3000).east(-3000).build();

async function afterOneRun() {
  const server = await startTestServer();
  const [runner, rival] = [await server.signIn(), await server.signIn()];
  await runner.upload(fromHome());
  const zones = () => listRecords(server.db, { userId: runner.id, kind: "zone" });
  const rivalSees = async (position) =>
    (await rival.api.territory.listCells({ bbox: bboxOf(boundsAround(position, 10)) })).cells
      .length > 0;
  return { runner, rival, zones, rivalSees, homeZoneId: (await zones())[0].id };
}

test("a zone added by hand hides what was run there", async () => {
  const { runner, rivalSees } = await afterOneRun();
  expect(await rivalSees(MIDWAY)).toBe(true);

  await runner.api.account.addZone(MIDWAY);

  expect(await rivalSees(MIDWAY)).toBe(false);
});

test("hiding the same place twice adds one zone", async () => {
  const { runner, zones } = await afterOneRun();

  await runner.api.account.addZone(MIDWAY);
  await runner.api.account.addZone(MIDWAY);

  expect(await zones()).toHaveLength(2);
});

test("switching a zone off lets its cells compete", async () => {
  const { runner, rivalSees, homeZoneId } = await afterOneRun();

  await runner.api.account.switchZone({ id: homeZoneId, isActive: false });

  expect(await rivalSees(DOORSTEP)).toBe(true);
});

test("a zone that was switched off stays off after the next run from there", async () => {
  const { runner, zones, homeZoneId } = await afterOneRun();
  await runner.api.account.switchZone({ id: homeZoneId, isActive: false });

  await runner.upload(fromHome(START_MS + HOUR_MS));

  expect(await zones()).toMatchObject([{ body: { isActive: false } }]);
});

test("nobody else can switch a zone off", async () => {
  const { rival, homeZoneId } = await afterOneRun();

  await expect(
    rival.api.account.switchZone({ id: homeZoneId, isActive: false }),
  ).rejects.toMatchObject({ status: 404 });
});
