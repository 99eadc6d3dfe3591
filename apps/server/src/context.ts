import type { Db } from "./db/database";
import type { MediaUse } from "./mediaUse";
import type { Services } from "./services/services";
import type { Settings } from "./settings";

/** What a use case may draw on. Each takes only the parts that it needs. */
export type ServerContext = Services & { db: Db; settings: Settings; mediaUses: MediaUse[] };

export type Caller = { userId: string; sessionId: string };

/** The server, and whoever asked. */
export type CallerContext = ServerContext & { userId: string };
