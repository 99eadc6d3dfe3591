import { ORPCError, ValidationError } from "@orpc/server";
import { TrackError } from "@stomp/rules/recording/track";

/** A refusal that the caller is told about. The app branches on `code`; `message` is for people. */
export class ApiError extends ORPCError<string, undefined> {
  constructor(status: number, code: string, message: string, cause?: unknown) {
    super(code, { status, message, cause });
  }
}

/** Also for what belongs to someone else, so that ids cannot be probed. */
export function notFound(what: string): ApiError {
  return new ApiError(404, "NOT_FOUND", `There is no such ${what}.`);
}

export function signedOut(): ApiError {
  return new ApiError(401, "UNAUTHORIZED", "Sign in first.");
}

/** What to tell the caller about anything that was thrown. */
export function replyErrorOf(error: unknown): ORPCError<string, unknown> {
  if (error instanceof TrackError) return new ApiError(422, "BAD_TRACK", error.message);
  if (!(error instanceof ORPCError)) {
    return new ApiError(500, "INTERNAL_SERVER_ERROR", "Something went wrong on the server.", error);
  }
  const issue =
    error.status === 400 && error.cause instanceof ValidationError && error.cause.issues[0];
  if (!issue) return error;
  const field = issue.path?.map(String).join(".") || "request";
  return new ApiError(400, "BAD_REQUEST", `${field}: ${issue.message}`);
}
