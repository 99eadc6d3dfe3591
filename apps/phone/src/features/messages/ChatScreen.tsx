import { useIsFocused } from "@react-navigation/native";
import type { Chat, ChatDetails } from "@stomp/contract/messages/schemas";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import { useEffect } from "react";
import { useApi, useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Avatar, Emblem } from "../../ui/Avatar";
import { Banner } from "../../ui/Banner";
import { Screen } from "../../ui/Screen";
import { Loaded, shownData } from "../../ui/states";
import { Touchable } from "../../ui/Touchable";
import { historyOptions } from "./chatCache";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { messageTexts } from "./texts";

export function ChatScreen({ route: { params: chat } }: ScreenProps<"Chat">) {
  const t = useTexts(messageTexts);
  const detailsQuery = useQuery(useApi().messages.getChat.queryOptions({ input: chat }));
  const details = shownData(detailsQuery);
  const history = useInfiniteQuery(historyOptions(useSession(), chat));
  useMarkRead(chat, history.data?.pages[0]?.items[0]?.sequence);

  return (
    <Screen
      layout="fixed"
      title={details?.name ?? t("title")}
      actions={details && <PartnerButton chat={chat} details={details} />}
      footer={details && <ChatFooter key={chat.id} chat={chat} details={details} />}
    >
      <Loaded query={history}>
        {({ pages }) => (
          <MessageList
            chat={chat}
            messages={pages.flatMap(({ items }) => items)}
            isLoadingOlder={history.isFetchingNextPage}
            onOldestReached={() =>
              history.hasNextPage && !history.isFetching && history.fetchNextPage()
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

type ChatProps = { chat: Chat; details: ChatDetails };

/** Leads to the athlete or the group at the other end. */
function PartnerButton({ chat: { id }, details: { name, athlete } }: ChatProps) {
  const t = useTexts(messageTexts);
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={t(athlete ? "openProfile" : "openGroup")}
      onPress={() => navigation.navigate(athlete ? "Athlete" : "Group", { id })}
    >
      {athlete ? <Avatar athlete={athlete} size={44} /> : <Emblem group={{ id, name }} size={44} />}
    </Touchable>
  );
}

function ChatFooter({ chat, details }: ChatProps) {
  const t = useTexts(messageTexts);
  const navigation = useAppNavigation();
  const { name, maySend, mayReceive } = details;
  if (!maySend) return <Banner icon={MessageCircleOff} title={t("cannotSend", { name })} />;
  const openPrivacy = { label: t("changeSetting"), onPress: () => navigation.navigate("Privacy") };
  return (
    <>
      {!mayReceive && <Banner title={t("cannotReceive", { name })} action={openPrivacy} />}
      <Composer chat={chat} />
    </>
  );
}

function useMarkRead({ kind, id }: Chat, sequence: number | undefined): void {
  const isFocused = useIsFocused();
  // Reading offline is no failure. The messages just stay unread.
  const { mutate } = useMutation(
    useApi().messages.markRead.mutationOptions({ meta: { showsOwnError: true } }),
  );
  useEffect(() => {
    if (isFocused && sequence) mutate({ kind, id, sequence });
  }, [isFocused, kind, id, sequence, mutate]);
}
