import sharp from "sharp";

const SIZE_PX = 800;
const SHADE = 'fill="#000" opacity=".16"';

/** Each is drawn in the product's colour on a square of 100, with a place for the mark. */
const DRAWINGS = {
  tee: {
    mark: "54 37",
    shapes: `<path d="M39 21q11 9 22 0l13 5 12 18-11 7-6-8v37q-19 4-38 0V43l-6 8-11-7 12-18z"/>
      <path ${SHADE} d="M39 21q11 9 22 0l2 1q-13 14-26 0zM31 43l4 38-4-1zM69 43l-4 38 4-1z"/>`,
  },
  jacket: {
    mark: "55 40",
    shapes: `<path d="M38 27q-1-14 12-14t12 14l11 5q5 3 6 10l5 33-9 2-6-30v36H31V47l-6 30-9-2 5-33q1-7 6-10z"/>
      <path ${SHADE} d="M42 25q0-8 8-8t8 8l-8 9zM49.3 33h1.4v50h-1.4zM31 79h38v4H31zM39 60l2 1-3 12-2-1zM61 60l-2 1 3 12 2-1z"/>`,
  },
  shorts: {
    mark: "62 55",
    shapes: `<path d="M28 27h44l9 41-26 7-5-23-5 23-26-7z"/>
      <path ${SHADE} d="M28 27h44l1.5 7h-47zM19 68l26 7 .7-3-26-7zM81 68l-26 7-.7-3 26-7zM47 34h1v9h-1zM52 34h1v9h-1z"/>`,
  },
  cap: {
    mark: "49 41",
    shapes: `<path d="M18 60q0-31 27-31 24 0 25 26l17 9q-9 9-22 4-20-9-47-8z"/><circle cx="44" cy="28" r="2.5"/>
      <path ${SHADE} d="M70 55l17 9q-9 9-22 4-9-4-20-6 12-7 25-7zM44 29q-12 10-11 31h1q0-21 10-31z"/>`,
  },
  socks: {
    mark: "54 32",
    shapes: `<path d="M47 16h22v42q2 9-5 14L41 84q-11 4-15-4-3-8 5-13l16-11z"/>
      <path ${SHADE} d="M47 16h22v8H47zM69 57q2 10-5 15l-4 2q-7-14 9-17zM41 84q-11 4-15-4-3-8 5-13 9 5 10 17z"/>`,
  },
  bottle: {
    mark: "46 56",
    shapes: `<path d="M46 12h8v7h7v10q4 3 4 9l-2 6 2 6v32q0 5-5 5H40q-5 0-5-5V50l2-6-2-6q0-6 4-9V19h7z"/>
      <path fill="#12161c" d="M46 12h8v7h7v9H39v-9h7z"/><path ${SHADE} d="M59 50h3v32h-3z"/>`,
  },
};

export type ProductPicture = { drawing: keyof typeof DRAWINGS; colour: string; ground: string };

export function drawProduct({ drawing, colour, ground }: ProductPicture): Promise<Buffer> {
  const { shapes, mark } = DRAWINGS[drawing];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${SIZE_PX}" height="${SIZE_PX}">
    <pattern id="grid" width="10" height="10" patternUnits="userSpaceOnUse">
      <path d="M0 10V0h10" fill="none" stroke="#888" stroke-opacity=".25" stroke-width=".4"/>
    </pattern>
    <rect width="100" height="100" fill="${ground}"/><rect width="100" height="100" fill="url(#grid)"/>
    <g fill="${colour}">${shapes}</g>
    <path transform="translate(${mark})" fill="${ground}" d="M4 0h4v8H0V4h4z"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
