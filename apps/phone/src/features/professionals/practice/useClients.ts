import type { Replies } from "@stomp/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../../../data/hooks";
import type { Option } from "../../../ui/Select";
import { sortedByName } from "../../account/sortedByName";

export function useClients(): UseQueryResult<Replies["professionals"]["pro"]["listClients"]> {
  return useQuery(useApi().professionals.pro.listClients.queryOptions());
}

/** By name, with the link's id as the value. */
export function useClientOptions(): Option<string>[] {
  const clients = useClients().data?.clients ?? [];
  return sortedByName(clients, ({ athlete }) => athlete.name).map(({ linkId, athlete }) => ({
    value: linkId,
    label: athlete.name,
  }));
}
