import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Photo } from "../../ui/Photo";
import { photoTexts } from "../../ui/photoTexts";
import { Screen } from "../../ui/Screen";

/** A photo whole, where lists and cards crop it. */
export function PhotoScreen({ route }: ScreenProps<"Photo">) {
  const t = useTexts(photoTexts);
  return (
    <Screen title={t("photo")}>
      <Photo
        id={route.params.id}
        fit="contain"
        style={{ flex: 1, backgroundColor: "transparent" }}
      />
    </Screen>
  );
}
