import { useSession } from "../../data/hooks";

export function useRefreshTickets(): () => Promise<void> {
  const { queryClient, queries } = useSession();
  return () => queryClient.invalidateQueries({ queryKey: queries.support.key() });
}
