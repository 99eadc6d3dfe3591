import { STATUS_BAR_ICON, type NativeNeeds } from "./nativeNeeds";

const {
  SENTRY_DSN: sentryDsn,
  SENTRY_ORG: organization,
  SENTRY_PROJECT: project,
  SENTRY_URL: url,
} = process.env;

// The plugin only uploads source maps and symbols. Without an account it would fail the build.
const symbolUpload: NativeNeeds["plugins"] =
  organization && project ? [["@sentry/react-native/expo", { organization, project, url }]] : [];

export const notificationsNeeds: NativeNeeds = {
  plugins: [["expo-notifications", { icon: STATUS_BAR_ICON }], ...symbolUpload],
  extra: { sentryDsn },
};
