import { oc } from "@orpc/contract";
import * as z from "zod";
import { byId, done, position } from "../common";
import { appearance, consents, profile, profileDetails, regionCode } from "./schemas";

export const accountEndpoints = {
  get: oc
    .route({ method: "GET", path: "/me" })
    .output(profile.extend({ xp: z.int(), level: z.int(), tier: z.int() })),
  update: oc
    .route({ method: "PATCH", path: "/me" })
    .input(profileDetails.partial())
    .output(profile),
  delete: oc.route({ method: "DELETE", path: "/me", successStatus: 204 }).output(z.void()),
  setConsents: oc
    .route({ method: "PATCH", path: "/me/consents" })
    .input(z.object({ changes: consents.partial(), seenVersion: z.int() }))
    .output(profile),
  suggestRegion: oc
    .route({ method: "GET", path: "/me/suggested-region" })
    .output(z.object({ region: regionCode.nullable() })),
  getAppearance: oc
    .route({ method: "GET", path: "/me/appearance" })
    .output(z.object({ game: appearance, social: appearance })),
  addZone: oc.route({ method: "POST", path: "/me/zones" }).input(position).output(done),
  switchZone: oc
    .route({ method: "PATCH", path: "/me/zones/{id}" })
    .input(byId.extend({ isActive: z.boolean() }))
    .output(done),
};
