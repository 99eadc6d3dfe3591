import * as z from "zod";
import { id } from "../common";
import { defineNotification } from "../notifications/kind";

export const friendIsLive = defineNotification("friendIsLive", z.object({ activityId: id }));
