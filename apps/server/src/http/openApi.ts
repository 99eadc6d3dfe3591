import { OpenAPIGenerator } from "@orpc/openapi";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import { contract } from "@stomp/contract";

let document: Promise<object> | undefined;

export function openApiDocument(): Promise<object> {
  document ??= new OpenAPIGenerator({
    schemaConverters: [new ZodToJsonSchemaConverter()],
  }).generate(contract, {
    info: { title: "Stomp", version: "1" },
    security: [{ accessToken: [] }],
    components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
  });
  return document;
}
