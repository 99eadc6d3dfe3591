import { createORPCClient } from "@orpc/client";
import { OpenAPILink } from "@orpc/openapi-client/fetch";
import { contract, type ApiClient } from "@stomp/contract";

export function createApiClient(
  url: string,
  send: (request: Request) => Promise<Response>,
): ApiClient {
  return createORPCClient(new OpenAPILink(contract, { url, fetch: (request) => send(request) }));
}
