import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Agent, request, type RequestOptions } from "node:http";
import { json } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import { bboxOf } from "@stomp/contract/territory/endpoints";
import { newInstallation } from "@stomp/dev/testing/serverProcess";
import { createTestDatabaseUrl } from "@stomp/dev/testing/testDatabase";
import { startTestServer, uploadOf } from "@stomp/dev/testing/testServer";
import { boundsAround, moveBy } from "@stomp/rules/geo";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { zipSync } from "fflate";
import sharp from "sharp";
import { expect, test } from "vitest";

const MB = 1024 * 1024;
const HEAP_CAP_MB = 256;
/** Buffers, the parser's thread and sharp are outside that heap. */
const RESIDENT_CAP_MB = 1024;

/** A production process, which dies if it needs more heap than the cap. */
async function signInToCappedServer() {
  const installation = await newInstallation({
    DATABASE_URL: await createTestDatabaseUrl(),
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
  });
  const server = await installation.start();
  return { ...(await server.signIn()), url: server.url, measurePeakMb: server.measurePeakMb };
}

const daysAgo = (days: number) => trackFrom(HOME, Date.now() - days * DAY_MS);
const trackOf = (pointCount: number) =>
  daysAgo(4)
    .east(2 * (pointCount - 1), 2)
    .build();
const jsonOf = (sizeBytes: number) => "{}".padEnd(sizeBytes);

function rideAcross(cellCount: number) {
  const ride = trackFrom(moveBy(HOME, 75, 0), Date.now() - 4 * DAY_MS);
  for (let cell = 1; cell < cellCount; cell++) ride.jump(0, -150, 15);
  return { ...uploadOf(ride.build()), sport: "cycle" };
}

function gpxOf(pointCount: number): string {
  const points = trackOf(pointCount).fixes.map(
    ({ lat, lon, atMs }) =>
      `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(atMs).toISOString()}</time></trkpt>`,
  );
  return `<gpx><trk><trkseg>${points.join("")}</trkseg></trk></gpx>`;
}

function archiveOf(fileCount: number): Uint8Array {
  const files = Array.from({ length: fileCount }, (_, index) => [`${index}.gpx`, new Uint8Array()]);
  return zipSync(Object.fromEntries(files), { level: 0 });
}

const blankImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "white" } });

async function jpegClaiming(width: number, height: number): Promise<Buffer> {
  const image = await blankImage(8, 8).jpeg().toBuffer();
  const heightOffset = image.indexOf("ffc0", 0, "hex") + 5;
  image.writeUInt16BE(height, heightOffset);
  image.writeUInt16BE(width, heightOffset + 2);
  return image;
}

/** Unless given an agent it takes a new connection, since the server cuts off a long refused upload. */
async function send({ url, tokens }, path: string, body, options: RequestOptions = {}) {
  const headers = {
    authorization: `Bearer ${tokens.accessToken}`,
    "content-type": "application/json",
    ...options.headers,
  };
  const upload = request(url + path, {
    method: "POST",
    agent: new Agent({ keepAlive: true }),
    ...options,
    headers,
  });
  upload.on("socket", (socket) => socket.on("error", () => upload.destroy()));
  upload.on("error", () => upload.destroy());
  const [reply] = await once(upload.end(body), "response");
  return { status: reply.statusCode, ...(await json(reply)) };
}

const postFile = (athlete, body, options?) => send(athlete, "/imports", body, options);
const putImage = (athlete, body) =>
  send(athlete, `/media/${randomUUID()}`, body, { method: "PUT" });

async function askForCodes(athlete, count: number, emailOf: () => string) {
  for (let asked = 1; asked < count; asked++)
    await athlete.api.auth.startEmail({ email: emailOf() });
  return send(athlete, "/auth/email/start", JSON.stringify({ email: emailOf() }));
}

/** What is sent, and the words in which the refusal names its limit. */
const JUST_PAST_A_LIMIT = [
  [
    "250,000 points",
    (athlete) => send(athlete, "/activities", JSON.stringify(uploadOf(trackOf(250_001)))),
  ],
  ["250,000 points", (athlete) => postFile(athlete, gpxOf(250_001))],
  ["20,000 cells", (athlete) => send(athlete, "/activities", JSON.stringify(rideAcross(20_001)))],
  ["1 MB", (athlete) => send(athlete, "/records", jsonOf(MB + 1))],
  ["16 MB", (athlete) => send(athlete, "/activities", jsonOf(16 * MB + 1))],
  ["64 MB", (athlete) => postFile(athlete, Buffer.alloc(64 * MB + 1))],
  ["64 MB", (athlete) => postFile(athlete, gzipSync(Buffer.alloc(64 * MB + 1)))],
  ["4 GB", (athlete) => postFile(athlete, "PK", { headers: { "content-length": 4096 * MB + 1 } })],
  ["50,000 files", (athlete) => postFile(athlete, archiveOf(50_001))],
  ["25 MB", (athlete) => putImage(athlete, Buffer.alloc(25 * MB + 1))],
  ["200 megapixels", async (athlete) => putImage(athlete, await jpegClaiming(20_000, 10_001))],
  ["5 codes", (athlete) => askForCodes(athlete, 6, () => "riverloop@example.com")],
  // Signing in and the line above have used seven of this network's codes.
  ["100 codes", (athlete) => askForCodes(athlete, 101 - 7, () => `${randomUUID()}@example.com`)],
] as const;

test("with little memory, whatever is just past a limit is refused with that limit", async () => {
  const athlete = await signInToCappedServer();

  for (const [limit, exceed] of JUST_PAST_A_LIMIT) {
    const { status, message } = await exceed(athlete);
    expect(message).toContain(limit);
    expect([413, 422, 429]).toContain(status);
  }
  expect(await athlete.measurePeakMb()).toBeLessThan(RESIDENT_CAP_MB);
});

test("a connection carries the next request after a body that was too large", async () => {
  const server = await startTestServer();
  const athlete = { ...(await server.signIn()), url: server.url };
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  await send(athlete, "/records", jsonOf(MB + 1), { agent });

  const next = await send(athlete, "/records", JSON.stringify({ records: [] }), { agent });

  expect(next.status).toBe(200);
});

test("with little memory, a file of 64 MB and 250,000 points is imported whole", async () => {
  const athlete = await signInToCappedServer();

  const reply = await postFile(athlete, gpxOf(250_000).padEnd(64 * MB));

  expect(reply).toMatchObject({ imported: [{ pointCount: 250_000 }] });
  expect(await athlete.measurePeakMb()).toBeLessThan(RESIDENT_CAP_MB);
});

test("with little memory, a photo of 200 megapixels is stored", async () => {
  const athlete = await signInToCappedServer();

  const reply = await putImage(athlete, await blankImage(20_000, 10_000).jpeg().toBuffer());

  expect(reply.status).toBe(200);
  expect(await athlete.measurePeakMb()).toBeLessThan(RESIDENT_CAP_MB);
});

test("with little memory, large progressive photos that arrive together are all stored", async () => {
  const athlete = await signInToCappedServer();
  const photo = await blankImage(10_000, 10_000).jpeg({ progressive: true }).toBuffer();

  const replies = await Promise.all([1, 2, 3, 4].map(() => putImage(athlete, photo)));

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(await athlete.measurePeakMb()).toBeLessThan(RESIDENT_CAP_MB);
});

test("with little memory, a view of 5,000 cells is exact and one of 5,001 gets blocks", async () => {
  const { api, measurePeakMb } = await signInToCappedServer();
  const readView = () =>
    api.territory.listCells({ bbox: bboxOf(boundsAround(moveBy(HOME, 7500, 3750), 8000)) });
  const field = trackFrom(moveBy(HOME, 75, 0), Date.now() - 2 * DAY_MS);
  for (let row = 0; row < 50; row++) {
    if (row > 0) field.jump(0, 150, 15);
    for (let column = 1; column < 100; column++) field.jump(row % 2 ? -150 : 150, 0, 15);
  }
  await api.activities.save({ ...uploadOf(field.build()), sport: "cycle" });
  expect((await readView()).cells).toHaveLength(5000);

  await api.activities.save(uploadOf(daysAgo(4).east(-100).build()));

  expect((await readView()).blockLevel).not.toBeNull();
  expect(await measurePeakMb()).toBeLessThan(RESIDENT_CAP_MB);
});
