import { areas } from "@stomp/server/areas/areas";
import { openApiDocument } from "@stomp/server/http/openApi";
import type * as z from "zod";

export type Schema = z.core.JSONSchema.JSONSchema;

type Parameter = { name: string; in: "path" | "query"; required?: boolean; schema: Schema };

export type Endpoint = {
  /** Such as "GET /activities/{id}". */
  name: string;
  method: string;
  path: string;
  parameters: Parameter[];
  body?: Schema;
};

type Operation = {
  parameters?: Parameter[];
  requestBody?: { content: Record<string, { schema: Schema }> };
};
type OpenApiDocument = { paths: Record<string, Record<string, Operation>> };

/** Every route of the server: the contract's, and the raw ones that areas add. */
export async function listEndpoints(): Promise<Endpoint[]> {
  const { paths } = (await openApiDocument()) as OpenApiDocument;
  const declared = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      parameters,
      body: requestBody?.content["application/json"]?.schema,
    })),
  );
  const raw = areas
    .flatMap(({ routes = [] }) => routes.flatMap((group) => group.routes))
    .filter(({ method }) => method !== "ALL")
    .map(({ method, path }) => ({
      method,
      path: path.replace(/:(\w+)(\{.*?\})?/g, "{$1}"),
      parameters: [...path.matchAll(/:(\w+)/g)].map(([, name]): Parameter => ({
        name: name!,
        in: "path",
        required: true,
        schema: { type: "string", format: "uuid" },
      })),
    }));
  const named = [...raw, ...declared].map((endpoint) => ({
    ...endpoint,
    name: `${endpoint.method} ${endpoint.path}`,
  }));
  return [...new Map(named.map((endpoint) => [endpoint.name, endpoint])).values()];
}

/** The arguments for `fetch`, with a value made for each schema. */
export function requestTo(
  { method, path, parameters, body }: Endpoint,
  valueFor: (schema: Schema) => unknown,
): [string, RequestInit] {
  const query = new URLSearchParams();
  for (const { name, in: place, required, schema } of parameters) {
    const { [name]: value } = (valueFor({
      type: "object",
      properties: { [name]: schema },
      required: required ? [name] : [],
    }) ?? {}) as Record<string, unknown>;
    if (place === "path")
      path = path.replace(`{${name}}`, encodeURIComponent(wellFormed(String(value).slice(0, 200))));
    else if (value !== undefined) query.set(name, String(value).slice(0, 2000));
  }
  const content = body && {
    body: JSON.stringify(valueFor(body)),
    headers: { "content-type": "application/json" },
  };
  return [`${path}?${query}`, { method, redirect: "manual", ...content }];
}

/** Half of a surrogate pair cannot be put into a path. */
function wellFormed(text: string): string {
  return Buffer.from(text).toString();
}
