import type { OwnTerritory } from "@stomp/contract/territory/endpoints";
import { useQuery } from "@tanstack/react-query";
import { useLocalQuery, useSession } from "../../data/hooks";
import { defineLocalValue } from "../../data/localValues";
import type { Session } from "../../data/session";
import type { QueryLike } from "../../ui/states";
import { CELLS } from "./cellCache";

export const lastKnownTerritory = defineLocalValue<OwnTerritory | null>("ownTerritory", null);

/** Offline, it is what the server last said. */
export function useOwnTerritory(): QueryLike<OwnTerritory> {
  const session = useSession();
  const { error, isPaused, refetch } = useQuery({
    queryKey: [CELLS, "own"],
    queryFn: () => fetchOwnTerritory(session),
    meta: { topics: ["progress", "zone"] },
  });
  const stored = useLocalQuery({
    key: [lastKnownTerritory.name],
    topics: [lastKnownTerritory.name],
    read: ({ db }) => lastKnownTerritory.read(db),
  });
  return { data: stored.data ?? undefined, error, isPaused, refetch };
}

async function fetchOwnTerritory({ api, write }: Session): Promise<OwnTerritory> {
  const territory = await api.territory.getOwn();
  await write([lastKnownTerritory.name], (sql) => lastKnownTerritory.write(sql, territory));
  return territory;
}
