import { oc } from "@orpc/contract";
import * as z from "zod";
import { LANGUAGES } from "../account/preferences";
import { done, id } from "../common";

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const EMAIL_CODE_LENGTH = 6;

const signedIn = z.object({ userId: id, accessToken: z.string(), refreshToken: z.string() });
export type SignedIn = z.infer<typeof signedIn>;

const byRefreshToken = z.object({ refreshToken: z.string().max(200) });

export const authEndpoints = {
  startEmail: oc
    .route({ method: "POST", path: "/auth/email/start" })
    .input(z.object({ email: emailAddress, language: z.enum(LANGUAGES).default("en") }))
    .output(done),
  verifyEmail: oc
    .route({ method: "POST", path: "/auth/email/verify" })
    .input(z.object({ email: emailAddress, code: z.string().trim().length(EMAIL_CODE_LENGTH) }))
    .output(signedIn),
  refresh: oc
    .route({ method: "POST", path: "/auth/refresh" })
    .input(byRefreshToken)
    .output(signedIn.pick({ accessToken: true })),
  signOut: oc.route({ method: "POST", path: "/auth/sign-out" }).input(byRefreshToken).output(done),
};
