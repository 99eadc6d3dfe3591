import { useState } from "react";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Screen } from "../../../ui/Screen";
import { Segmented } from "../../../ui/Segmented";
import { CareNotes } from "../file/CareNotes";
import { SharedFood } from "../file/SharedFood";
import { SharedProgress } from "../file/SharedProgress";
import { careTexts } from "../texts/care";
import { sharingTexts } from "../texts/sharing";

const PARTS = ["progress", "food", "careFile"] as const;

/** The same views that the professional has. */
export function PreviewScreen({ route }: ScreenProps<"SharedPreview">) {
  const { linkId } = route.params;
  const t = useTexts(careTexts);
  const title = useTexts(sharingTexts)("preview");
  const [part, setPart] = useState<(typeof PARTS)[number]>("progress");
  const tabs = (
    <Segmented
      options={PARTS.map((value) => ({ value, label: t(value) }))}
      value={part}
      onChange={setPart}
    />
  );

  if (part === "careFile")
    return (
      <Screen title={title} layout="fixed">
        <CareNotes side="client" linkId={linkId} header={tabs} />
      </Screen>
    );
  return (
    <Screen title={title}>
      {tabs}
      {part === "progress" ? (
        <SharedProgress side="client" linkId={linkId} />
      ) : (
        <SharedFood side="client" linkId={linkId} />
      )}
    </Screen>
  );
}
