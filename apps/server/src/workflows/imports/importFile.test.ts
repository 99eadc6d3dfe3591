import { startTestServer } from "@stomp/dev/testing/testServer";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { expect, test } from "vitest";

async function startImporting() {
  const server = await startTestServer();
  const [exporter, athlete] = [await server.signIn(), await server.signIn()];
  const { id } = await exporter.upload(trackFrom().east(2000).build());
  const gpx = await (await exporter.fetch(`/activities/${id}/gpx`)).text();
  return {
    gpx,
    importFile: (body) => athlete.fetch("/imports?filename=run.gpx", { method: "POST", body }),
  };
}

test("an exported GPX file imports as the same run", async () => {
  const { gpx, importFile } = await startImporting();

  expect(await (await importFile(gpx)).json()).toMatchObject({
    imported: [{ sport: "run", source: "file", distanceM: 2000 }],
    skipped: [],
  });
});

test("a file imported twice is skipped the second time", async () => {
  const { gpx, importFile } = await startImporting();
  await importFile(gpx);

  expect(await (await importFile(gpx)).json()).toMatchObject({
    imported: [],
    skipped: [{ reason: expect.stringContaining("duplicate") }],
  });
});

test("a broken file is refused with the cause", async () => {
  const { gpx, importFile } = await startImporting();

  const response = await importFile(gpx.slice(0, 5000));

  expect([response.status, (await response.json()).message]).toEqual([
    422,
    expect.stringContaining("damaged"),
  ]);
});
