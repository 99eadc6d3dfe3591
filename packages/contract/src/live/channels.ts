import * as z from "zod";
import { defineChannel } from "../realtime/channel";
import { sharedPoint } from "./schemas";

/** By the activity's id. */
export const liveChannel = defineChannel("live", sharedPoint);

/** Each says that a map has changed. They carry no position, since blocks give each viewer their own map. */
export const mapChannels = {
  /** By the viewer's id. */
  friends: defineChannel("friendsMap", z.object({})),
  event: defineChannel("eventMap", z.object({})),
  championship: defineChannel("championshipMap", z.object({})),
};
