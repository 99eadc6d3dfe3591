import { oc } from "@orpc/contract";
import * as z from "zod";
import { LANGUAGES } from "../account/preferences";
import { byId, done, id, pageOf, pageQuery } from "../common";
import {
  deviceName,
  passkeyAssertion,
  passkeyCreation,
  passkeyRegistration,
  passkeyRequest,
  providerProof,
  signedInDevice,
  signInMethod,
  signInMethodId,
} from "./schemas";

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const EMAIL_CODE_LENGTH = 6;

const signedIn = z.object({ userId: id, accessToken: z.string(), refreshToken: z.string() });
export type SignedIn = z.infer<typeof signedIn>;

const byRefreshToken = z.object({ refreshToken: z.string().max(200) });
const emailAndCode = z.object({
  email: emailAddress,
  code: z.string().trim().length(EMAIL_CODE_LENGTH),
});

const publicEndpoints = {
  listOffered: oc
    .route({ method: "GET", path: "/auth/methods" })
    .output(z.object({ kinds: z.array(signInMethod.shape.kind) })),
  startEmail: oc
    .route({ method: "POST", path: "/auth/email/start" })
    .input(z.object({ email: emailAddress, language: z.enum(LANGUAGES).default("en") }))
    .output(done),
  verifyEmail: oc
    .route({ method: "POST", path: "/auth/email/verify" })
    .input(emailAndCode.extend({ deviceName }))
    .output(signedIn),
  startProvider: oc
    .route({ method: "POST", path: "/auth/provider/start" })
    .output(z.object({ nonce: z.string() })),
  verifyProvider: oc
    .route({ method: "POST", path: "/auth/provider/verify" })
    .input(providerProof.extend({ deviceName }))
    .output(signedIn),
  startPasskey: oc.route({ method: "POST", path: "/auth/passkey/start" }).output(passkeyRequest),
  verifyPasskey: oc
    .route({ method: "POST", path: "/auth/passkey/verify" })
    .input(z.object({ assertion: passkeyAssertion, deviceName }))
    .output(signedIn),
  refresh: oc
    .route({ method: "POST", path: "/auth/refresh" })
    .input(byRefreshToken)
    .output(signedIn.pick({ accessToken: true })),
  signOut: oc.route({ method: "POST", path: "/auth/sign-out" }).input(byRefreshToken).output(done),
};

const methodEndpoints = {
  listMethods: oc.route({ method: "GET", path: "/me/sign-ins" }).output(z.array(signInMethod)),
  addEmail: oc
    .route({ method: "POST", path: "/me/sign-ins/address" })
    .input(emailAndCode)
    .output(done),
  addProvider: oc
    .route({ method: "POST", path: "/me/sign-ins/provider" })
    .input(providerProof)
    .output(done),
  startNewPasskey: oc
    .route({ method: "POST", path: "/me/sign-ins/passkey/start" })
    .output(passkeyCreation),
  addPasskey: oc
    .route({ method: "POST", path: "/me/sign-ins/passkey" })
    .input(z.object({ registration: passkeyRegistration, deviceName }))
    .output(done),
  removeMethod: oc
    .route({ method: "DELETE", path: "/me/sign-ins/{id}" })
    .input(z.object({ id: signInMethodId }))
    .output(done),
};

const deviceEndpoints = {
  listDevices: oc
    .route({ method: "GET", path: "/me/devices" })
    .input(pageQuery)
    .output(pageOf(signedInDevice)),
  signOutDevice: oc.route({ method: "DELETE", path: "/me/devices/{id}" }).input(byId).output(done),
  signOutOtherDevices: oc.route({ method: "DELETE", path: "/me/devices" }).output(done),
};

export const authEndpoints = { ...publicEndpoints, ...methodEndpoints, ...deviceEndpoints };
