import { SECOND_MS } from "@stomp/rules/time";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useSession } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { takeImported } from "./fileImports";

/** An archive's progress, followed while it runs, with its skipped files as pages. */
export function useArchive(id: string) {
  const session = useSession();
  const query = useInfiniteQuery(
    session.queries.imports.get.infiniteOptions({
      input: (cursor: string | undefined) => ({ id, cursor }),
      initialPageParam: BY_CURSOR.initialPageParam,
      getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
      refetchInterval: ({ state }) => state.data?.pages[0]?.state === "running" && SECOND_MS,
      select: ({ pages }) => ({
        archive: pages[0]!,
        pages: pages.map(({ skipped, nextCursor }, page) => ({
          items: skipped.map((skip, index) => ({ ...skip, key: `${page} ${index}` })),
          nextCursor,
        })),
      }),
    }),
  );

  const hasEnded = query.data !== undefined && query.data.archive.state !== "running";
  useEffect(() => {
    if (hasEnded) void takeImported(session);
  }, [hasEnded, session]);
  return query;
}
