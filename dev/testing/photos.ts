import { randomUUID } from "node:crypto";
import { drawPicture } from "../device/drawPicture";

type Uploader = { fetch(path: string, init?: RequestInit): Promise<Response> };

/** Uploads an image as an athlete of the test server, and returns its id. */
export async function uploadPhoto(
  athlete: Uploader,
  image: Uint8Array = drawPicture(),
): Promise<string> {
  const id = randomUUID();
  const response = await athlete.fetch(`/media/${id}`, {
    method: "PUT",
    body: new Uint8Array(image),
  });
  if (!response.ok) throw Object.assign(new Error(), await response.json());
  return id;
}
