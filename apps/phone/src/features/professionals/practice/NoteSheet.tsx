import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_ATTACHMENTS,
  noteDetails,
  type NoteDetails,
} from "@stomp/contract/professionals/schemas";
import { useForm } from "react-hook-form";
import { useSession } from "../../../data/hooks";
import { forgetPhotos, uploadPhotos } from "../../../data/photos";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { DayField } from "../../../ui/dateFields";
import { dayTexts } from "../../../ui/DayPager";
import { FormText } from "../../../ui/formFields";
import { FormSheet, useField } from "../../../ui/FormSheet";
import { PhotosField } from "../../../ui/PhotosField";
import { useToday } from "../../../ui/useNow";
import { useSend } from "../hooks";
import { careTexts } from "../texts/care";

export function NoteSheet({ route }: ScreenProps<"CareNote">) {
  const { linkId, note } = route.params;
  const t = useTexts(careTexts);
  const session = useSession();
  const send = useSend();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(noteDetails),
    defaultValues: note ?? { day: today, text: "", attachmentIds: [] },
  });

  async function save(details: NoteDetails): Promise<void> {
    await uploadPhotos(session, details.attachmentIds);
    const written = { ...details, linkId };
    await send(({ pro }) =>
      note ? pro.updateNote({ ...written, id: note.id }) : pro.addNote(written),
    );
    // They are the client's now, and a copy on this phone would outlast the link.
    await forgetPhotos(session, details.attachmentIds);
  }

  return (
    <FormSheet
      title={t("careFile")}
      form={form}
      onSave={save}
      onDelete={note && (() => send(({ pro }) => pro.removeNote({ linkId, id: note.id })))}
    >
      <FormText
        control={form.control}
        name="text"
        label={t("note")}
        hint={t("noteHint")}
        multiline
      />
      <Card isFlush>
        <DayField
          label={useTexts(dayTexts)("day")}
          max={today}
          {...useField(form.control, "day")}
        />
      </Card>
      <PhotosField
        label={t("attachments")}
        maxCount={MAX_ATTACHMENTS}
        {...useField(form.control, "attachmentIds")}
      />
    </FormSheet>
  );
}
