import { randomUUID } from "node:crypto";
import { drawPicture } from "@stomp/dev/device/drawPicture";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { startTestServer } from "@stomp/dev/testing/testServer";
import sharp from "sharp";
import { expect, test } from "vitest";

function blankImage(width = 60, height = 40, background = "teal") {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function signIn() {
  return (await startTestServer()).signIn();
}

async function roundTrip(image: Uint8Array, query = "") {
  const athlete = await signIn();
  const response = await athlete.fetch(`/media/${await uploadPhoto(athlete, image)}${query}`);
  return sharp(await response.arrayBuffer());
}

test("a photo loses all its metadata", async () => {
  const photo = await blankImage()
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 43/1 0/1" } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Lisbon</x:xmpmeta>')
    .withIccProfile("p3")
    .jpeg()
    .toBuffer();

  const { exif, xmp, icc } = await (await roundTrip(photo)).metadata();

  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
});

test("a photo taken sideways is stored upright", async () => {
  const photo = await blankImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await (await roundTrip(photo)).metadata()).toMatchObject({ width: 40, height: 60 });
});

test.each([
  ["", 1600],
  ["?size=thumbnail", 320],
])("a large photo asked for with '%s' is %i pixels wide", async (query, width) => {
  const photo = await blankImage(3200, 2400).jpeg().toBuffer();

  expect(await (await roundTrip(photo, query)).metadata()).toMatchObject({ width });
});

test.each(["png", "webp", "gif", "tiff", "avif"] as const)("%s becomes JPEG", async (format) => {
  const image = await blankImage().toFormat(format).toBuffer();

  expect((await (await roundTrip(image)).metadata()).format).toBe("jpeg");
});

test("transparency becomes white", async () => {
  const image = await blankImage(8, 8, "transparent").png().toBuffer();

  const pixels = await (await roundTrip(image)).raw().toBuffer();

  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test.each([
  ["nothing", ""],
  ["text", "not a picture"],
  ["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])("%s is refused as an image", async (_, content) => {
  const upload = uploadPhoto(await signIn(), Buffer.from(content));

  await expect(upload).rejects.toMatchObject({ code: "BAD_IMAGE" });
});

test("a photo that was cut short is refused", async () => {
  const photo = await sharp(drawPicture()).resize(800).jpeg().toBuffer();

  const upload = uploadPhoto(await signIn(), photo.subarray(0, photo.length / 2));

  await expect(upload).rejects.toMatchObject({ code: "BAD_IMAGE" });
});

test("an image over 25 MB is refused with its limit", async () => {
  await expect(uploadPhoto(await signIn(), Buffer.alloc(26 * 1024 ** 2))).rejects.toThrow("25 MB");
});

test("an image over 200 megapixels is refused from its header", async () => {
  const photo = await blankImage().jpeg().toBuffer();
  const heightOffset = photo.indexOf("ffc0", 0, "hex") + 5;
  photo.writeUInt16BE(15_000, heightOffset);
  photo.writeUInt16BE(15_000, heightOffset + 2);

  await expect(uploadPhoto(await signIn(), photo)).rejects.toThrow("200 megapixels");
});

test("uploading to the same id again changes nothing", async () => {
  const athlete = await signIn();
  const path = `/media/${await uploadPhoto(athlete, await blankImage(60).png().toBuffer())}`;

  const repeat = await athlete.fetch(path, { method: "PUT", body: drawPicture() });

  const stored = sharp(await (await athlete.fetch(path)).arrayBuffer());
  expect([repeat.status, (await stored.metadata()).width]).toEqual([200, 60]);
});

test("an id that is not a UUID is refused", async () => {
  const athlete = await signIn();

  const response = await athlete.fetch(`/media/..%2F${randomUUID()}`, {
    method: "PUT",
    body: drawPicture(),
  });

  expect(response.status).toBe(400);
});
