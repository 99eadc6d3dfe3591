import type { ErrorEvent } from "@sentry/react-native";

/** Keeps where the app crashed and on what kind of phone. Errors' messages go, since they can quote any value. */
export function withoutPersonalData(report: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  } = report;
  const { os, device } = report.contexts ?? {};
  const errors = report.exception?.values ?? [];
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: errors.map(({ type, stacktrace, mechanism }) => ({ type, stacktrace, mechanism })),
    },
  };
}
