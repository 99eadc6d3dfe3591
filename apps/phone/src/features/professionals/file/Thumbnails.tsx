import { useTexts } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { Row } from "../../../ui/layout";
import { Photo } from "../../../ui/Photo";
import { Touchable } from "../../../ui/Touchable";
import { careTexts } from "../texts/care";

const THUMBNAIL_STYLE = { width: 96, height: 96 };

/** Each opens at full size. */
export function Thumbnails({ ids }: { ids: string[] }) {
  const label = useTexts(careTexts)("openPhoto");
  const { navigate } = useAppNavigation();
  if (ids.length === 0) return null;
  return (
    <Row gap={8} wraps>
      {ids.map((id) => (
        <Touchable key={id} label={label} onPress={() => navigate("Photo", { id })}>
          <Photo id={id} size="thumbnail" style={THUMBNAIL_STYLE} />
        </Touchable>
      ))}
    </Row>
  );
}
