import { readFile } from "node:fs/promises";
import { id } from "@stomp/contract/common";
import { HOUR_MS } from "@stomp/rules/time";
import { ApiError } from "../../http/errors";
import { callerOf } from "../../http/procedures";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { limitBody, rawRoutes } from "../../http/rawRoutes";
import { readVisibleImage } from "./access";
import { imagePath } from "./files";
import { storeImage } from "./storeImage";

const MAX_UPLOAD_MEGABYTES = 25;
const UPLOADS: RateLimit = {
  name: "imageUploads",
  maxCount: 600,
  windowMs: HOUR_MS,
  message: "An account can upload 600 images an hour.",
};

export const mediaRoutes = rawRoutes()
  .put("/media/:id", limitBody("An image", MAX_UPLOAD_MEGABYTES), async (http) => {
    const { context } = http.var;
    const key = { id: mediaIdOf(http.req.param("id")), userId: callerOf(context).userId };
    await spendAllowance(context, UPLOADS, key.userId);
    await storeImage(context, key, Buffer.from(await http.req.arrayBuffer()));
    return http.json({ id: key.id });
  })
  .get("/media/:id", async (http) => {
    const { context } = http.var;
    const image = await readVisibleImage(context, {
      mediaId: mediaIdOf(http.req.param("id")),
      viewerId: callerOf(context).userId,
    });
    const size = http.req.query("size") === "thumbnail" ? "thumbnail" : "full";
    return http.body(await readFile(imagePath(context.settings, image, size)), 200, {
      "content-type": "image/jpeg",
    });
  });

function mediaIdOf(text: string): string {
  const parsed = id.safeParse(text);
  if (!parsed.success) throw new ApiError(400, "BAD_REQUEST", "An image's id must be a UUID.");
  return parsed.data;
}
