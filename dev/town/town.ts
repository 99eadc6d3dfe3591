import type { ApiClient } from "@stomp/contract";
import type { Activity } from "@stomp/contract/activities/schemas";
import type { RunningServer } from "@stomp/server/server";

/** Each signs in as HANDLE@example.com. */
export type TownAthlete = {
  id: string;
  handle: string;
  isNamed: boolean;
  activities: Activity[];
  api: ApiClient;
  fetch(path: string, init?: RequestInit): Promise<Response>;
};

export type Town = { server: RunningServer; athletes: TownAthlete[] };
