import { authHandlers } from "../features/auth/handlers";
import { forgetExpiredSignIns, revokeProviderTokens } from "../features/auth/jobs";
import { wellKnownRoutes } from "../features/auth/wellKnown";
import { forgetOldHits } from "../http/rateLimit";
import type { Area } from "./area";

export const auth = {
  handlers: authHandlers,
  routes: [wellKnownRoutes],
  publicPaths: ["/auth/*", "/.well-known/*"],
  jobs: [forgetExpiredSignIns, forgetOldHits, revokeProviderTokens],
} satisfies Area;
