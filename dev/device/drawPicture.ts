const [WIDTH, HEIGHT] = [120, 90];
const BITS_PER_PIXEL = 7;
const COLOUR_COUNT = 2 ** BITS_PER_PIXEL;
const [CLEAR_CODE, END_CODE] = [COLOUR_COUNT, COLOUR_COUNT + 1];
const [SUN, FAR_HILL, NEAR_HILL] = [HEIGHT, HEIGHT + 1, HEIGHT + 2];

/** Hills at dusk, different for each seed. It is a GIF, which takes no library to write. */
export function drawPicture(seed = 0): Uint8Array<ArrayBuffer> {
  const size = [WIDTH, 0, HEIGHT, 0];
  const signature = [..."GIF89a"].map((letter) => letter.charCodeAt(0));
  const header = [...signature, ...size, 0xf0 + BITS_PER_PIXEL - 1, 0, 0];
  const palette = Array.from({ length: COLOUR_COUNT }, (_, index) => colourOf(index));
  const frame = [0x2c, 0, 0, 0, 0, ...size, 0, BITS_PER_PIXEL];
  // Clearing the compression table before each row keeps every code one byte long.
  const rows = Array.from({ length: HEIGHT }, (_, y) => [
    WIDTH + 1,
    CLEAR_CODE,
    ...Array.from({ length: WIDTH }, (_, x) => paletteIndexAt(x, y, seed)),
  ]);
  return Uint8Array.from([header, ...palette, frame, ...rows, [1, END_CODE, 0, 0x3b]].flat());
}

function paletteIndexAt(x: number, y: number, seed: number): number {
  if (y > 68 + 6 * Math.sin(x / 23 + 2 * seed)) return NEAR_HILL;
  if (y > 54 + 8 * Math.cos(x / 15 + seed)) return FAR_HILL;
  return Math.hypot(x - 60 - 35 * Math.sin(seed), y - 38) < 12 ? SUN : y;
}

function colourOf(index: number): number[] {
  if (index < HEIGHT) return [70 + 2 * index, 90 + index, 200 - index];
  if (index === SUN) return [255, 226, 150];
  return index === FAR_HILL ? [58, 110, 92] : [28, 72, 60];
}
