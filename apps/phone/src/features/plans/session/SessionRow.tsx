import type { CalendarSession } from "@stomp/rules/plans/marks";
import { useTexts, useWording } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { useDayName } from "../../../ui/DayPager";
import { IconDisc } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { Text } from "../../../ui/Text";
import { SESSION_LOOKS, sessionChangeOf, sessionSizeOf } from "./describe";
import { sessionTexts } from "./texts";

export function SessionRow({ session }: { session: CalendarSession }) {
  const t = useTexts(sessionTexts);
  const wording = useWording();
  const navigation = useAppNavigation();
  const { key, kind, status, day } = session;
  const isOpen = status === "todo";
  const note = isOpen ? sessionChangeOf(session, wording) : t(status);
  return (
    <ListRow
      leading={<IconDisc {...SESSION_LOOKS[isOpen ? kind : status]} />}
      title={t(kind)}
      detail={[useDayName()(day), note].filter(Boolean).join(" · ")}
      trailing={
        <Text variant="numberSmall" colour={status === "missed" ? "muted" : "text"}>
          {sessionSizeOf(session, wording)}
        </Text>
      }
      onPress={() => navigation.navigate("PlanSession", { key })}
    />
  );
}
