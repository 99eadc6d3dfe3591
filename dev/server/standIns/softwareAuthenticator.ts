import { createHash, generateKeyPairSync, randomBytes, sign, type KeyObject } from "node:crypto";
import { cose, isoCBOR } from "@simplewebauthn/server/helpers";
import type {
  PasskeyAssertion,
  PasskeyCreation,
  PasskeyRegistration,
  PasskeyRequest,
} from "@stomp/contract/auth/schemas";
import * as z from "zod";

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };
const NO_SIGNATURE_COUNT = Buffer.alloc(4);
const NO_AUTHENTICATOR_MODEL = Buffer.alloc(16);

type Cbor = Parameters<typeof isoCBOR.encode>[0];

export const softwarePasskey = z.object({ id: z.string(), privateKey: z.string() });
type SoftwarePasskey = z.infer<typeof softwarePasskey>;

export function createPasskey({ rp, challenge }: PasskeyCreation): {
  passkey: SoftwarePasskey;
  registration: PasskeyRegistration;
} {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const idBytes = randomBytes(16);
  const authData = Buffer.concat([
    authenticatorDataOf(rp.id, FLAGS.userVerified | FLAGS.hasCredential),
    NO_AUTHENTICATOR_MODEL,
    Buffer.of(0, idBytes.length),
    idBytes,
    coseKeyOf(publicKey),
  ]);
  const attestation = new Map<string, Cbor>(
    Object.entries({ fmt: "none", attStmt: new Map(), authData }),
  );

  const id = base64url(idBytes);
  const clientData = { type: "webauthn.create", challenge, origin: `https://${rp.id}` };
  return {
    passkey: { id, privateKey: String(privateKey.export({ type: "pkcs8", format: "pem" })) },
    registration: {
      id,
      response: {
        clientDataJSON: base64url(JSON.stringify(clientData)),
        attestationObject: base64url(isoCBOR.encode(attestation)),
      },
    },
  };
}

export function signWithPasskey(
  { id, privateKey }: SoftwarePasskey,
  { rpId, challenge }: PasskeyRequest,
  { origin = `https://${rpId}`, isUserVerified = true } = {},
): PasskeyAssertion {
  const authenticatorData = authenticatorDataOf(rpId, isUserVerified ? FLAGS.userVerified : 0);
  const clientData = JSON.stringify({ type: "webauthn.get", challenge, origin });
  const signature = sign(
    "sha256",
    Buffer.concat([authenticatorData, sha256(clientData)]),
    privateKey,
  );
  return {
    id,
    response: {
      clientDataJSON: base64url(clientData),
      authenticatorData: base64url(authenticatorData),
      signature: base64url(signature),
    },
  };
}

function authenticatorDataOf(rpId: string, flags: number): Buffer {
  return Buffer.concat([sha256(rpId), Buffer.of(FLAGS.userPresent | flags), NO_SIGNATURE_COUNT]);
}

function coseKeyOf(publicKey: KeyObject): Uint8Array {
  const { x, y } = publicKey.export({ format: "jwk" });
  return isoCBOR.encode(
    new Map<number, Cbor>([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, Buffer.from(x!, "base64url")],
      [cose.COSEKEYS.y, Buffer.from(y!, "base64url")],
    ]),
  );
}

function sha256(text: string): Buffer {
  return createHash("sha256").update(text).digest();
}

function base64url(content: string | Uint8Array): string {
  return Buffer.from(content).toString("base64url");
}
