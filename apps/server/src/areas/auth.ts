import { authHandlers } from "../features/auth/handlers";
import { forgetExpiredSignIns } from "../features/auth/jobs";
import { forgetOldHits } from "../http/rateLimit";
import type { Area } from "./area";

export const auth = {
  handlers: authHandlers,
  publicPaths: ["/auth/email/start", "/auth/email/verify", "/auth/refresh", "/auth/sign-out"],
  jobs: [forgetExpiredSignIns, forgetOldHits],
} satisfies Area;
