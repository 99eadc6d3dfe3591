import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Row } from "../../ui/layout";
import { Photo } from "../../ui/Photo";
import { Touchable } from "../../ui/Touchable";
import { socialTexts } from "./texts";

/** Two to a row. An odd last one takes the whole width. */
export function PhotoGrid({ ids }: { ids: string[] }) {
  const t = useTexts(socialTexts);
  const navigation = useAppNavigation();
  if (ids.length === 0) return null;
  return (
    <Row gap={4} wraps>
      {ids.map((id, index) => (
        <Touchable
          key={id}
          label={t("openPhoto", { number: index + 1, total: ids.length })}
          style={{ flexBasis: "40%", flexGrow: 1 }}
          onPress={() => navigation.navigate("Photo", { id })}
        >
          <Photo id={id} style={{ height: ids.length === 1 ? 220 : 140, borderRadius: 12 }} />
        </Touchable>
      ))}
    </Row>
  );
}
