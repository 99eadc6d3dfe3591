import { ApiError } from "../../http/errors";

/** Not a 401, which would tell the app that its present sign-in has ended. */
export function badProof(cause?: unknown): ApiError {
  return new ApiError(400, "BAD_SIGN_IN", "That sign-in could not be confirmed. Try again.", cause);
}

export function notOffered(): ApiError {
  return new ApiError(
    404,
    "SIGN_IN_NOT_OFFERED",
    "This server does not offer that way to sign in.",
  );
}

export function methodTaken(): ApiError {
  return new ApiError(409, "SIGN_IN_TAKEN", "That already signs in to an account.");
}
