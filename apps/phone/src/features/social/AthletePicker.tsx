import type { NamedAthlete } from "@stomp/contract/account/schemas";
import { MAX_QUERY_LENGTH } from "@stomp/contract/social/athletes";
import { useInfiniteQuery } from "@tanstack/react-query";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useApi, useSession } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import { PagedList } from "../../ui/List";
import { Text } from "../../ui/Text";
import { SearchField } from "../../ui/TextField";
import { useSettledText } from "../../ui/useSettledText";
import { AthleteRow } from "./AthleteRow";
import { usePeople } from "./hooks";
import { socialTexts } from "./texts";

type AthletePickerProps = {
  /** Who is listed before anything is typed. */
  startsWith?: "friends" | "suggestions";
  onPick(athlete: NamedAthlete): void;
};

/** It fills a `Screen` with `layout="fixed"`. */
export function AthletePicker({ startsWith = "friends", onPick }: AthletePickerProps) {
  const t = useTexts(socialTexts);
  const [typed, setTyped] = useState("");
  const query = useSettledText(typed);
  const showsFriends = startsWith === "friends" && query === "";
  const friends = usePeople(useSession().userId, "friends");
  const matches = useInfiniteQuery(
    useApi().social.athletes.search.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ query, cursor }),
      enabled: !showsFriends,
    }),
  );
  return (
    <PagedList
      query={showsFriends ? friends : matches}
      header={
        <>
          <SearchField
            label={t("searchField")}
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_QUERY_LENGTH}
          />
          {query === "" && <Text variant="heading">{t(startsWith)}</Text>}
        </>
      }
      keyOf={({ id }) => id}
      renderItem={(athlete) => <AthleteRow athlete={athlete} onPress={() => onPick(athlete)} />}
      empty={{ icon: Search, title: t(query ? "nobodyFound" : "nobodyYet"), body: t("searchHint") }}
    />
  );
}
