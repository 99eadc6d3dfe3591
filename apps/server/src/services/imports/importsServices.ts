import type { Provider } from "@stomp/contract/imports/schemas";
import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";
import type { ActivityProvider } from "./activityProvider";
import { createGarmin, GARMIN_URLS } from "./garmin";
import { createZepp, ZEPP_URLS } from "./zepp";

export type ImportsServices = { activityProviders: Record<Provider, ActivityProvider | null> };

export function createImportsServices(environment: Environment): ImportsServices {
  return {
    activityProviders: { garmin: configuredGarmin(environment), zepp: configuredZepp(environment) },
  };
}

function configuredGarmin(environment: Environment): ActivityProvider | null {
  const values = readOptionalVariables(environment, {
    GARMIN_CLIENT_ID: z.string(),
    GARMIN_CLIENT_SECRET: z.string(),
    GARMIN_PUSH_SECRET: z.string().regex(/^[\w-]{32,}$/, "must be at least 32 letters and digits"),
  });
  if (!values) return null;
  const client = { clientId: values.GARMIN_CLIENT_ID, clientSecret: values.GARMIN_CLIENT_SECRET };
  return createGarmin({ ...client, urls: GARMIN_URLS, fetch }, values.GARMIN_PUSH_SECRET);
}

function configuredZepp(environment: Environment): ActivityProvider | null {
  const values = readOptionalVariables(environment, {
    ZEPP_CLIENT_ID: z.string(),
    ZEPP_CLIENT_SECRET: z.string(),
  });
  if (!values) return null;
  const client = { clientId: values.ZEPP_CLIENT_ID, clientSecret: values.ZEPP_CLIENT_SECRET };
  return createZepp({ ...client, urls: ZEPP_URLS, fetch });
}
