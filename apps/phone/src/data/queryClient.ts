import { QueryClient } from "@tanstack/react-query";
import { failureOf } from "./failure";
import type { Topic } from "./localData";

declare module "@tanstack/react-query" {
  interface Register {
    /** The topics whose changes make a local query read again. */
    queryMeta: { topics?: Topic[] };
    /** A failed mutation is shown as a toast, unless its screen shows the failure itself. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => failureCount < 1 && failureOf(error).kind === "serverError",
      },
      // Offline, a request fails at once and says so. Only the outbox may hold work for later.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function refreshLocalQueries(queryClient: QueryClient, changed: Topic[]): Promise<void> {
  const filter = {
    predicate: ({ meta }: { meta?: { topics?: Topic[] } }) =>
      meta?.topics?.some((topic) => changed.includes(topic)) ?? false,
  };
  // A first read that is under way would otherwise be kept, though it began before the change.
  return queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
}
