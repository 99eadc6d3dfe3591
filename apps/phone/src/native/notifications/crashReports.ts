import * as Sentry from "@sentry/react-native";
import { buildSetting } from "../base/buildSetting";
import { withoutPersonalData } from "./withoutPersonalData";

/** Does nothing in a build that was made without SENTRY_DSN. */
export function startCrashReports(): void {
  const dsn = buildSetting("sentryDsn");
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs quote addresses that hold map positions, and `beforeSend` never sees a native crash.
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
