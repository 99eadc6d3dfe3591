import { oc } from "@orpc/contract";
import * as z from "zod";
import { byId, done, pageOf, pageQuery, text } from "../common";
import { archiveImport, integration, PROVIDERS, skippedFile } from "./schemas";

const byProvider = z.object({ provider: z.enum(PROVIDERS) });
const skipCursor = z.string().regex(/^\d{1,9}$/, "Not a cursor from this server");

export const importsEndpoints = {
  list: oc
    .route({ method: "GET", path: "/imports" })
    .input(pageQuery)
    .output(pageOf(archiveImport)),
  /** The cursor pages `skipped`. */
  get: oc
    .route({ method: "GET", path: "/imports/{id}" })
    .input(byId.extend({ cursor: skipCursor.optional() }))
    .output(
      archiveImport.extend({ skipped: z.array(skippedFile), nextCursor: z.string().nullable() }),
    ),

  /** Only the providers that the operator has configured. */
  listIntegrations: oc
    .route({ method: "GET", path: "/integrations" })
    .output(z.object({ items: z.array(integration) })),
  /** The address of the provider's consent page. */
  authorise: oc
    .route({ method: "POST", path: "/integrations/{provider}/authorisations" })
    .input(byProvider)
    .output(z.object({ url: z.string() })),
  connect: oc
    .route({ method: "PUT", path: "/integrations/{provider}" })
    .input(byProvider.extend({ code: text(2000), state: text(200) }))
    .output(done),
  fetch: oc
    .route({ method: "POST", path: "/integrations/{provider}/fetches" })
    .input(byProvider)
    .output(z.object({ importedCount: z.int() })),
  disconnect: oc
    .route({ method: "DELETE", path: "/integrations/{provider}" })
    .input(byProvider)
    .output(done),
};
