/** The longest side of each stored size of an image. */
export const IMAGE_SIDES_PX = { full: 1600, thumbnail: 320 };
export type ImageSize = keyof typeof IMAGE_SIDES_PX;
