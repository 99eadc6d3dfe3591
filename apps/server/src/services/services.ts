import { randomInt } from "node:crypto";
import type { Random } from "@stomp/rules/territory/zones";
import type { Clock } from "@stomp/rules/time";
import type { Logger } from "pino";
import type { Environment } from "../settings";
import { createAuthServices, type AuthServices } from "./auth/authServices";
import { createImportsServices, type ImportsServices } from "./imports/importsServices";
import { createLogger } from "./logger";
import { createSmtpMailer, type Mailer } from "./mailer";
import { createPaymentsServices, type PaymentsServices } from "./payments/paymentsServices";
import { createPlansServices, type PlansServices } from "./plans/plansServices";
import { createRoutesServices, type RoutesServices } from "./routes/routesServices";

const RANDOM_STEPS = 2 ** 47;

type BaseServices = { clock: Clock; random: Random; logger: Logger; mailer: Mailer };

/** Everything that touches the outside world. A service that is not configured is null. */
export type Services = BaseServices &
  AuthServices &
  ImportsServices &
  PaymentsServices &
  PlansServices &
  RoutesServices;

export function createServices(environment: Environment): Services {
  return {
    clock: { nowMs: Date.now },
    random: () => randomInt(RANDOM_STEPS) / RANDOM_STEPS,
    logger: createLogger("info"),
    mailer: createSmtpMailer(environment),
    ...createAuthServices(environment),
    ...createImportsServices(environment),
    ...createPaymentsServices(environment),
    ...createPlansServices(environment),
    ...createRoutesServices(environment),
  };
}
