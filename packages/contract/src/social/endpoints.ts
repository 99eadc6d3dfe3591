import { athleteEndpoints, blockEndpoints } from "./athletes";
import { eventEndpoints } from "./events";
import { groupEndpoints } from "./groups";
import { reportEndpoints } from "./moderation";
import { partnerEndpoints } from "./partners";
import { postEndpoints } from "./posts";

export const socialEndpoints = {
  athletes: athleteEndpoints,
  blocks: blockEndpoints,
  events: eventEndpoints,
  groups: groupEndpoints,
  partners: partnerEndpoints,
  posts: postEndpoints,
  reports: reportEndpoints,
};
