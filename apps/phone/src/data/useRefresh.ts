import type { ApiClient } from "@stomp/contract";
import { useQueryClient } from "@tanstack/react-query";
import { useApi } from "./hooks";

/** Reads everything of one area from the server again. */
export function useRefresh(area: keyof ApiClient): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = useApi()[area].key();
  return () => queryClient.invalidateQueries({ queryKey });
}
