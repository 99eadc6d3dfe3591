import { HOUR_MS, SECOND_MS } from "../time";

export const SHARE_LASTS_MS = 12 * HOUR_MS;
export const POINT_EVERY_MS = 5 * SECOND_MS;
/** However many runners move on a map, it is announced and fetched at most this often. */
export const MAP_REFRESH_MS = 4 * SECOND_MS;
/** How often a viewer's phone says that it is still watching. */
export const WATCH_RENEWAL_MS = 30 * SECOND_MS;
