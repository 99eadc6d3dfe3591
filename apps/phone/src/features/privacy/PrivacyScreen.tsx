import Eye from "lucide-react-native/icons/eye";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Trash from "lucide-react-native/icons/trash";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { Card, Section } from "../../ui/Card";
import { IconDisc } from "../../ui/Icon";
import { ListRow, SwitchRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { CONSENT_ROWS } from "../account/consentRows";
import { consentTexts } from "../account/consentTexts";
import { useConsent } from "../account/profile";
import { accountTexts } from "../account/texts";
import { useActiveZones } from "../territory/zones";
import { ExportRow } from "./ExportRow";
import { privacyTexts } from "./texts";
import { zoneTexts } from "./zoneTexts";

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">) {
  const t = useTexts(privacyTexts);
  const title = useTexts(accountTexts)("privacy");
  const zonesTitle = useTexts(zoneTexts)("title");
  const format = useFormat();
  const zoneCount = useActiveZones().length;
  return (
    <Screen title={title}>
      <Card isFlush>
        <ListRow
          leading={<IconDisc icon={Eye} colour="accent" />}
          title={t("asOthersSee")}
          onPress={() => navigation.navigate("AsOthersSee")}
        />
        <ListRow
          leading={<IconDisc icon={MapPinOff} colour="accent" />}
          title={zonesTitle}
          value={format.number(zoneCount)}
          onPress={() => navigation.navigate("PrivateZones")}
        />
      </Card>
      <Section title={t("sharing")}>
        <Card isFlush>
          {CONSENT_ROWS.map((row) => (
            <ConsentSwitch key={row.name} {...row} />
          ))}
        </Card>
      </Section>
      <Slot name="privacy" />
      <Section title={t("yourData")}>
        <Card isFlush>
          <ExportRow />
          <ListRow
            icon={Trash}
            title={t("deleteAccount")}
            isDestructive
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </Card>
      </Section>
    </Screen>
  );
}

function ConsentSwitch({ name, icon }: (typeof CONSENT_ROWS)[number]) {
  const t = useTexts(consentTexts);
  const { isGiven, isChanging, change } = useConsent(name);
  return (
    <SwitchRow
      icon={icon}
      title={t(name)}
      detail={t(`${name}Detail`)}
      isOn={isGiven}
      isDisabled={isChanging}
      onChange={change}
    />
  );
}
