import * as z from "zod";
import { defineChannel } from "../realtime/channel";

/** By the athlete's id. Says that a pull would bring something new. */
export const recordsChannel = defineChannel("records", z.object({}));
