import { IMAGE_SIDES_PX, type ImageSize } from "@stomp/contract/media/sizes";
import sharp from "sharp";
import { ApiError } from "../../http/errors";

const MAX_MEGAPIXELS = 200;
const LARGE_FROM_MEGAPIXELS = 16;
const JPEG_QUALITY = 82;
/** sharp calls AVIF "heif". SVG is left out because its cost to draw has no bound. */
const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "gif", "tiff", "heif"];

// No image is read twice, and the cache would keep each one's unpacked pixels.
sharp.cache(false);

let lastLargeImage: Promise<unknown> = Promise.resolve();

/** Upright sRGB JPEGs. sharp writes no metadata unless it is asked to. */
export async function encodeImage(upload: Buffer): Promise<Record<ImageSize, Buffer>> {
  const { megapixels } = await checkHeader(upload);
  const shrink = () => toJpeg(upload, "full").catch(refuseAsUnreadable);
  const full = await (megapixels < LARGE_FROM_MEGAPIXELS
    ? shrink()
    : afterOtherLargeImages(shrink));
  return { full, thumbnail: await toJpeg(full, "thumbnail") };
}

/** A progressive or interlaced image is unpacked whole, so a small file can take hundreds of megabytes. */
function afterOtherLargeImages(shrink: () => Promise<Buffer>): Promise<Buffer> {
  const result = lastLargeImage.then(shrink, shrink);
  lastLargeImage = result;
  return result;
}

async function checkHeader(upload: Buffer): Promise<{ megapixels: number }> {
  if (upload.length === 0) throw new ApiError(422, "BAD_IMAGE", "The image is empty.");
  const { format, compression, width, height } = await open(upload)
    .metadata()
    .catch(refuseAsUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) refuseAsUnreadable();
  if (compression === "hevc")
    throw new ApiError(422, "BAD_IMAGE", "HEIC cannot be read. Save the photo as JPEG.");
  const megapixels = (width * height) / 1_000_000;
  if (megapixels > MAX_MEGAPIXELS) {
    throw new ApiError(413, "TOO_LARGE", `An image can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  return { megapixels };
}

function open(image: Buffer) {
  // Many phones write JPEGs with harmless faults, which sharp would refuse by default.
  // `checkHeader` limits the pixels, so that the refusal can name the limit.
  return sharp(image, { failOn: "truncated", limitInputPixels: false });
}

function toJpeg(image: Buffer, size: ImageSize): Promise<Buffer> {
  return open(image)
    .autoOrient()
    .resize(IMAGE_SIDES_PX[size], IMAGE_SIDES_PX[size], { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

function refuseAsUnreadable(): never {
  throw new ApiError(
    422,
    "BAD_IMAGE",
    "This is not a whole JPEG, PNG, WebP, AVIF, GIF or TIFF image.",
  );
}
