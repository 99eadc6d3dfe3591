import type { SkipCode } from "@stomp/rules/imports/importError";
import Copy from "lucide-react-native/icons/copy";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTexts } from "../../i18n/wording";
import { ListRow } from "../../ui/ListRow";
import { skipTexts } from "./skipTexts";

export function SkippedRow({ file, code }: { file: string; code: SkipCode }) {
  const isFault = code !== "DUPLICATE";
  return (
    <ListRow
      icon={isFault ? TriangleAlert : Copy}
      iconColour={isFault ? "orange" : "muted"}
      title={file.slice(file.lastIndexOf("/") + 1)}
      detail={useTexts(skipTexts)(code)}
    />
  );
}
