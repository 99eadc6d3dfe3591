import { NO_PROGRESS, type Progress } from "@stomp/contract/progress/records";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { HOUR_MS } from "@stomp/rules/time";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery, useSession } from "../../data/hooks";
import { findRecord } from "../../data/records";
import { useFormat } from "../../i18n/wording";
import { useToday } from "../../ui/useNow";

export function useProgress(): UseQueryResult<Progress> {
  return useLocalQuery({
    key: ["progress"],
    topics: ["progress"],
    read: async ({ db }) => (await findRecord(db, "progress", SOLE_ID))?.body ?? NO_PROGRESS,
  });
}

/** Asks for each day's missions, and lets the server count a streak that steps alone have kept. */
export function useCheckIn(): UseQueryResult<unknown> {
  const { api, sync } = useSession();
  const { timeZone } = useFormat();
  return useQuery({
    queryKey: ["checkIn", useToday(), timeZone],
    async queryFn() {
      const reply = await api.progress.checkIn({ timeZone });
      await sync.run();
      return reply;
    },
    staleTime: HOUR_MS,
  });
}
