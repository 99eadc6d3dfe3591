import { eventHandlers } from "../features/events/handlers";
import { postHandlers } from "../features/feed/handlers";
import { postPhotoUse } from "../features/feed/visiblePosts";
import { groupHandlers } from "../features/groups/handlers";
import { athleteHandlers, blockHandlers, partnerHandlers } from "../features/social/handlers";
import { forgetTagsOfDiscardedRuns } from "../features/social/partnerTags";
import { reportHandlers } from "../workflows/social/handlers";
import { reportedPhotoUse } from "../workflows/social/queue";
import type { Area } from "./area";

export const social = {
  handlers: {
    athletes: athleteHandlers,
    blocks: blockHandlers,
    events: eventHandlers,
    groups: groupHandlers,
    partners: partnerHandlers,
    posts: postHandlers,
    reports: reportHandlers,
  },
  jobs: [forgetTagsOfDiscardedRuns],
  mediaUses: [postPhotoUse, reportedPhotoUse],
} satisfies Area;
