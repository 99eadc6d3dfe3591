export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** What every paged endpoint needs: `api.x.list.infiniteOptions({ ...BY_CURSOR, input: (cursor) => … })`. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor ?? undefined,
};
