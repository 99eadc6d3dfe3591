import { useInfiniteQuery, useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiClient } from "@stomp/contract";
import type { AthleteList } from "@stomp/contract/social/athletes";
import { useApi, useSession } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useConfirm } from "../../ui/feedback";

type Change<Input> = (social: ApiClient["social"], input: Input) => Promise<unknown>;

/** Makes a change and reloads what is on screen, since one change shows in many lists. */
export function useSaveSocial(): (change: Change<void>) => Promise<void> {
  const { api, queryClient, queries } = useSession();
  return async (change) => {
    await change(api.social);
    void queryClient.invalidateQueries({ queryKey: queries.key() });
  };
}

export function useSocialChange<Input = void>(
  change: Change<Input>,
  onDone?: (input: Input) => void,
): UseMutationResult<void, Error, Input> {
  const save = useSaveSocial();
  return useMutation({
    mutationFn: (input: Input) => save((social) => change(social, input)),
    onSuccess: (_, input) => onDone?.(input),
  });
}

type Warning = { title: string; message?: string; confirmLabel: string };

/** For a change that cannot be undone: asks first. */
export function useConfirmedChange(
  warning: Warning,
  change: Change<void>,
  onDone?: () => void,
): () => void {
  const confirm = useConfirm();
  const { mutate } = useSocialChange(change, onDone);
  return () =>
    void confirm({ ...warning, isDestructive: true }).then(
      (isConfirmed) => isConfirmed && mutate(),
    );
}

export function usePeople(id: string, list: AthleteList) {
  return useInfiniteQuery(
    useApi().social.athletes.list.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id, list, cursor }),
    }),
  );
}

export function useRequests() {
  return useInfiniteQuery(
    useApi().social.athletes.listRequests.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
}
