import type { Clock } from "@stomp/rules/time";
import type { Hono } from "hono";

/** A stand-in adds the routes that steer it to `controls`. */
export type StandInTools = { clock: Clock; controls: Hono };

export type CreateStandIns<Services> = (tools: StandInTools) => Services;
