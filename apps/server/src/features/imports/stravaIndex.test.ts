import { Readable } from "node:stream";
import { expect, test } from "vitest";
import { readStravaIndex } from "./stravaIndex";

const TABLE = [
  "Activity ID,Activity Date,Activity Name,Activity Type,Filename",
  '1,"Feb 28 2027",São João,Run,activities/1.gpx',
  '2,"Mar 1 2027",Gym,Weight Training,',
].join("\n");

function read(content: string | Buffer) {
  const open = async () => Readable.from([Buffer.from(content)]);
  return readStravaIndex({ name: "export/activities.csv", open });
}

test.each([
  ["as Strava writes it", TABLE],
  ["after a byte-order mark", `\uFEFF${TABLE}`],
  ["in UTF-16", Buffer.from(`\uFEFF${TABLE}`, "utf16le")],
  ["with semicolons", TABLE.replaceAll(",", ";")],
  ["with tabs", TABLE.replaceAll(",", "\t")],
  ["with spaces after the commas", TABLE.replaceAll(",", ", ")],
  ["with mixed line ends", TABLE.replace("\n", "\r\n")],
  ["under a line that names the separator", `sep=,\n${TABLE}`],
  ["with its columns reversed", TABLE.replace(/.+/g, (row) => row.split(",").reverse().join())],
  ["under headings in an unknown language", TABLE.replaceAll("Activity ", "Aktivitäts-")],
  ["with an empty row and a total", `${TABLE}\n,,,,\nTotal,,,2,`],
])("the index is read %s", async (_, content) => {
  expect(await read(content)).toEqual([
    { title: "São João", sport: "run", file: "export/activities/1.gpx" },
    { title: "Gym", sport: "strength", file: undefined },
  ]);
});

test.each([
  ["Corrida em trilha", "run"],
  ["Caminata", "walk"],
  ["Trilha", "hike"],
  ["Bicicleta", "cycle"],
  ["Pedalada virtual", "indoorCycle"],
  ["Bicicleta eléctrica", "other"],
])("the type %s is: %s", async (type, sport) => {
  const [row] = await read(TABLE.replace("Run", type));

  expect(row).toMatchObject({ sport });
});

test("another app's table of the same name lists nothing", async () => {
  expect(await read("date,steps,name,type\n2027-03-01,9000,Monday,Walk")).toEqual([]);
});
