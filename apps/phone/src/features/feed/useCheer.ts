import type { Post } from "@stomp/contract/social/posts";
import { useMutation, type InfiniteData } from "@tanstack/react-query";
import { useSession } from "../../data/hooks";
import type { Page } from "../../data/paging";
import type { Session } from "../../data/session";
import { useHaptics } from "../../ui/feedback";

/** Gives or takes back a cheer. It shows at once, and is undone if the server does not get it. */
export function useCheer({ id, hasCheered }: Post): () => void {
  const session = useSession();
  const playHaptic = useHaptics();
  const { mutate } = useMutation({
    mutationFn: (hasCheered: boolean) => session.api.social.posts.cheer({ id, hasCheered }),
    // Quick taps must reach the server in their order.
    scope: { id: `cheer:${id}` },
    onMutate: (hasCheered) => showCheer(session, id, hasCheered),
    onSuccess: () =>
      session.queryClient.invalidateQueries({
        queryKey: session.queries.social.posts.listCheers.key(),
      }),
    onError: (_, hasCheered) => showCheer(session, id, !hasCheered),
  });
  return () => {
    playHaptic("tap");
    mutate(!hasCheered);
  };
}

function showCheer({ queryClient, queries }: Session, id: string, hasCheered: boolean): void {
  const { get, feed, listOfAthlete, listOfGroup } = queries.social.posts;
  const update = (post: Post) =>
    post.id === id && post.hasCheered !== hasCheered
      ? { ...post, hasCheered, cheerCount: post.cheerCount + (hasCheered ? 1 : -1) }
      : post;

  queryClient.setQueriesData<Post>({ queryKey: get.key() }, (post) => post && update(post));
  for (const list of [feed, listOfAthlete, listOfGroup]) {
    queryClient.setQueriesData<InfiniteData<Page<Post>>>(
      { queryKey: list.key() },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: page.items.map(update) })),
        },
    );
  }
}
