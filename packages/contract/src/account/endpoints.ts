import { oc } from "@orpc/contract";
import * as z from "zod";
import { consents, profile } from "./schemas";

export const accountEndpoints = {
  get: oc
    .route({ method: "GET", path: "/me" })
    .output(profile.extend({ xp: z.int(), level: z.int(), tier: z.int() })),
  setConsents: oc
    .route({ method: "PATCH", path: "/me/consents" })
    .input(z.object({ changes: consents.partial(), seenVersion: z.int() }))
    .output(profile),
};
