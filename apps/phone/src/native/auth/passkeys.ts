import { Passkey, type PasskeyError } from "react-native-passkey";
import type { Passkeys } from "../../device/auth";

export function createPasskeys(): Passkeys | null {
  if (!Passkey.isSupported()) return null;
  return {
    create: (creation) => Passkey.create(creation).catch(nullIfCancelled),
    sign: (request) => Passkey.get(request).catch(nullIfCancelled),
  };
}

function nullIfCancelled(failure: PasskeyError): null {
  if (failure.error === "UserCancelled") return null;
  throw new Error(failure.message);
}
