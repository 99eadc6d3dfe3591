import * as z from "zod";
import { defineChannel } from "../realtime/channel";

/** By the athlete's id. Says that their list of notifications has changed. */
export const notificationsChannel = defineChannel("notifications", z.object({}));
