import { useQueryClient } from "@tanstack/react-query";
import { useApi } from "../../data/hooks";

export function useRefreshCredits(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = useApi().credits.key();
  return () => queryClient.invalidateQueries({ queryKey });
}
