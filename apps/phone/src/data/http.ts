import { createORPCClient, ORPCError } from "@orpc/client";
import { OpenAPILink } from "@orpc/openapi-client/fetch";
import { contract, type ApiClient } from "@stomp/contract";
import type { Device } from "../device/device";
import { UnreachableError } from "./failure";

const TIMEOUT_MS = 10_000;
/** The server itself may wait 25 seconds for the language model. */
const SLOW_PATH_TIMEOUTS_MS: Record<string, number> = { "/insights/ai": 30_000 };
const DOWNLOAD_TIMEOUT_MS = 60_000;
/** An upload gets the extra time that a poor mobile connection would need. */
const SLOW_UPLOAD_BYTES_PER_MS = 10;

export type HttpRequest = {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
};

/** Sends a request to a path of our server. Any reply resolves; no reply is an UnreachableError. */
export type Http = (path: string, request?: HttpRequest) => Promise<Response>;

export function createHttp(device: Pick<Device, "serverUrl" | "fetch">): Http {
  return async (path, request = {}) => {
    const abort = new AbortController();
    const replyMs = SLOW_PATH_TIMEOUTS_MS[path] ?? TIMEOUT_MS;
    const uploadMs = (request.body?.length ?? 0) / SLOW_UPLOAD_BYTES_PER_MS;
    try {
      const sending = device.fetch(device.serverUrl + path, { ...request, signal: abort.signal });
      const response = await within(replyMs + uploadMs, sending);
      return await within(DOWNLOAD_TIMEOUT_MS, downloaded(response));
    } catch (cause) {
      abort.abort();
      throw new UnreachableError("The server did not answer.", { cause });
    }
  };
}

/** Aborting is not enough: on Android, Expo's fetch never settles the read of a body that broke off. */
function within<Result>(limitMs: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The time ran out.")), limitMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function downloaded(response: Response): Promise<Response> {
  const contentType = response.headers.get("content-type") ?? "application/json";
  // React Native's Response would read bytes back as Latin-1, so text is handed to it as text.
  const body = await (contentType.startsWith("image/") ? response.arrayBuffer() : response.text());
  return new Response(body || null, {
    status: response.status,
    headers: { "content-type": contentType },
  });
}

export function createApi(http: Http): ApiClient {
  // The link insists on a whole address, of which only the path is used.
  const url = "https://stomp.invalid";
  const link = new OpenAPILink(contract, {
    url,
    async fetch(request) {
      const body = await request.text();
      const content = body ? { body, headers: { "content-type": "application/json" } } : {};
      return http(request.url.slice(url.length), { method: request.method, ...content });
    },
  });
  return createORPCClient(link);
}

/** For routes outside the contract: turns an error reply into the error that the API client throws. */
export async function successOf(response: Response): Promise<Response> {
  if (response.ok) return response;
  const { code = "BAD_GATEWAY", message } = await response.json().catch(() => ({}));
  throw new ORPCError(code, { status: response.status, message });
}
