import * as z from "zod";

export type Environment = Record<string, string | undefined>;

export type Settings = {
  sessionSecret: string;
  publicUrl: string;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  /** How many proxies stand before the server, each adding to X-Forwarded-For. */
  proxyCount: number;
  /** Without it there are no metrics. */
  metricsToken: string | undefined;
};

export class SettingsError extends Error {}

const secret = z.string().min(32, "must have at least 32 characters");

export const storageVariables = {
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
};

export function readSettings(environment: Environment): Settings {
  const values = readVariables(environment, {
    SESSION_SECRET: secret,
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    METRICS_TOKEN: secret.optional(),
    ...storageVariables,
  });
  return {
    sessionSecret: values.SESSION_SECRET,
    publicUrl: values.PUBLIC_URL.replace(/\/$/, ""),
    host: values.HOST,
    port: values.PORT,
    dataDir: values.DATA_DIR,
    databaseUrl: values.DATABASE_URL,
    proxyCount: values.PROXY_COUNT,
    metricsToken: values.METRICS_TOKEN,
  };
}

/** Checks environment variables and names each one that is missing or wrong. Empty means missing. */
export function readVariables<Shape extends z.ZodRawShape>(environment: Environment, shape: Shape) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is missing`;
  });
  throw new SettingsError(problems.join("\n"));
}

/** The variables of an optional service: null if none is set, an error if only some are. */
export function readOptionalVariables<Shape extends z.ZodRawShape>(
  environment: Environment,
  shape: Shape,
) {
  return Object.keys(shape).some((name) => environment[name])
    ? readVariables(environment, shape)
    : null;
}
