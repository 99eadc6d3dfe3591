import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { recordingTexts } from "./texts";
import { useLocationAccess } from "./useLocation";

export function LocationBanner() {
  const t = useTexts(recordingTexts);
  const common = useTexts(commonTexts);
  const { access, request } = useLocationAccess();
  if (access === "denied" || access === "approximate")
    return (
      <Banner
        tone="warning"
        title={t(access)}
        body={t(`${access}Body`)}
        action={{ label: common("openSettings"), onPress: request }}
      />
    );
  if (access === "foreground")
    return (
      <Banner
        tone="warning"
        title={t("foregroundOnly")}
        action={{ label: t("allowAlways"), onPress: request }}
      />
    );
  return null;
}
