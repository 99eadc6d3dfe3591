import { areas } from "@stomp/server/areas/areas";
import { openApiDocument } from "@stomp/server/http/openApi";
import type * as z from "zod";

export type Schema = z.core.JSONSchema.JSONSchema;

/** `place` is the name of the field, or in a path the word before the value. */
export type ValueFor = (schema: Schema, place: string) => unknown;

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

const ID: Schema = { type: "string", format: "uuid" };
/** Node refuses a much longer address before the server sees it. */
const MAX_PARAMETER_LENGTH = 300;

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
    .filter(({ method, path }) => method !== "ALL" && !path.endsWith("*"))
    .map(({ method, path }) => ({
      method,
      path: path.replace(/:(\w+)(\{.*?\})?/g, "{$1}"),
      parameters: [...path.matchAll(/:(\w+)/g)].map(([, name]): Parameter => ({
        name: name!,
        in: "path",
        schema: { type: "string", minLength: 1 },
      })),
    }));
  const named = [...raw, ...declared].map((endpoint) => ({
    ...endpoint,
    name: `${endpoint.method} ${endpoint.path}`,
  }));
  return [...new Map(named.map((endpoint) => [endpoint.name, endpoint])).values()];
}

/** The arguments for `fetch`, with a value made for each schema. */
export function requestTo(endpoint: Endpoint, valueFor: ValueFor): [string, RequestInit] {
  const { method, path, body } = endpoint;
  const content = body && {
    body: JSON.stringify(valueFor(body, lastWordOf(path))),
    headers: { "content-type": "application/json" },
  };
  return [
    `${pathTo(endpoint, valueFor)}?${queryOf(endpoint, valueFor)}`,
    { method, redirect: "manual", ...content },
  ];
}

function pathTo({ path, parameters }: Endpoint, valueFor: ValueFor): string {
  return path.replace(/\{(\w+)\}/g, (_, name, offset) => {
    const schema =
      name === "id" ? ID : parameters.find((parameter) => parameter.name === name)!.schema;
    return encodeURIComponent(textOf(valueFor(schema, lastWordOf(path.slice(0, offset)))));
  });
}

function queryOf({ parameters }: Endpoint, valueFor: ValueFor): URLSearchParams {
  const given = parameters
    .filter((parameter) => parameter.in === "query")
    .filter(({ name, required }) => required || valueFor({ type: "boolean" }, name));
  return new URLSearchParams(
    given.map(({ name, schema }) => [name, textOf(valueFor(schema, name))]),
  );
}

function lastWordOf(path: string): string {
  return path.split("/").findLast((part) => /^[\w.-]+$/.test(part))!;
}

/** Going through UTF-8 replaces a lone surrogate, which no address can hold. */
function textOf(value: unknown): string {
  return Buffer.from(String(value).slice(0, MAX_PARAMETER_LENGTH)).toString();
}
