import { oc } from "@orpc/contract";
import { SKINS } from "@stomp/rules/progress/skins";
import * as z from "zod";
import { done, timeZone } from "../common";

export const progressEndpoints = {
  /** Deals the missions of today and tomorrow, once. They come with the next pull. */
  checkIn: oc
    .route({ method: "POST", path: "/me/check-in" })
    .input(z.object({ timeZone }))
    .output(done),
  wearSkin: oc
    .route({ method: "PUT", path: "/me/skin" })
    .input(z.object({ skin: z.enum(SKINS) }))
    .output(done),
};
