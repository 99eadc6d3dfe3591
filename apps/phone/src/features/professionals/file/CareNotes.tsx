import type { CareNote, Side } from "@stomp/contract/professionals/schemas";
import { useInfiniteQuery } from "@tanstack/react-query";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { Card, Section } from "../../../ui/Card";
import { useDayName } from "../../../ui/DayPager";
import { PagedList } from "../../../ui/List";
import { Text } from "../../../ui/Text";
import { careTexts } from "../texts/care";
import { Thumbnails } from "./Thumbnails";

type CareNotesProps = { side: Side; linkId: string; header: ReactNode };

export function CareNotes({ side, linkId, header }: CareNotesProps) {
  const t = useTexts(careTexts);
  const common = useTexts(commonTexts);
  const dayName = useDayName();
  const { navigate } = useAppNavigation();
  const notes = useInfiniteQuery(
    useApi().professionals[side].listNotes.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ linkId, cursor }),
    }),
  );
  const editing = (note: CareNote) => ({
    label: common("edit"),
    onPress: () => navigate("CareNote", { linkId, note }),
  });
  return (
    <PagedList
      query={notes}
      look="cards"
      header={header}
      keyOf={({ id }) => id}
      renderItem={(note) => (
        <Card>
          <Section
            title={dayName(note.day, "withYear")}
            action={side === "pro" ? editing(note) : undefined}
          >
            <Text selectable>{note.text}</Text>
            <Thumbnails ids={note.attachmentIds} />
          </Section>
        </Card>
      )}
      empty={{ icon: NotebookPen, title: t("noNotes"), body: t("noNotesBody") }}
    />
  );
}
