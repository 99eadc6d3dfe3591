import {
  accentPreference,
  ACCENTS,
  distanceUnitPreference,
  fontScalePreference,
  hapticsPreference,
  languagePreference,
  LANGUAGES,
  themePreference,
  weightUnitPreference,
} from "@stomp/contract/account/preferences";
import Check from "lucide-react-native/icons/check";
import Languages from "lucide-react-native/icons/languages";
import Vibrate from "lucide-react-native/icons/vibrate";
import { usePreference } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card, Section } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { SwitchRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { Select } from "../../ui/Select";
import { Field } from "../../ui/TextField";
import { ACCENT_COLOURS, TOUCH_SIZE, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { settingsTexts } from "./settingsTexts";
import { TimeZoneRow } from "./TimeZoneRow";

const THEMES = ["system", "light", "dark"] as const;
const FONT_SCALES = [0.9, 1, 1.2, 1.4];
/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES = { en: "English", pt: "Português (Brasil)", es: "Español" };

export function SettingsScreen() {
  const t = useTexts(settingsTexts);
  return (
    <Screen title={t("title")}>
      <LookSection />
      <Section title={t("languageAndUnits")}>
        <Card isFlush>
          <LanguageRow />
          <TimeZoneRow />
        </Card>
        <UnitsCard />
      </Section>
    </Screen>
  );
}

function LookSection() {
  const t = useTexts(settingsTexts);
  const format = useFormat();
  const [theme, setTheme] = usePreference(themePreference);
  const [fontScale, setFontScale] = usePreference(fontScalePreference);
  const [hasHaptics, setHasHaptics] = usePreference(hapticsPreference);
  return (
    <Section title={t("look")}>
      <Card>
        <Field label={t("theme")}>
          <Segmented
            options={THEMES.map((value) => ({ value, label: t(value) }))}
            value={theme}
            onChange={setTheme}
          />
        </Field>
        <Field label={t("accent")}>
          <AccentSwatches />
        </Field>
        <Field label={t("fontSize")} hint={t("fontSizeHint")}>
          <Segmented
            options={FONT_SCALES.map((value) => ({ value, label: format.percent(value) }))}
            value={fontScale}
            onChange={setFontScale}
          />
        </Field>
      </Card>
      <Card isFlush>
        <SwitchRow
          icon={Vibrate}
          title={t("haptics")}
          detail={t("hapticsDetail")}
          isOn={hasHaptics}
          onChange={setHasHaptics}
        />
      </Card>
    </Section>
  );
}

function AccentSwatches() {
  const t = useTexts(settingsTexts);
  const scheme = useTheme().isDark ? "dark" : "light";
  const [chosen, choose] = usePreference(accentPreference);
  return (
    <Row role="radiogroup" justify="space-between" gap={4}>
      {ACCENTS.map((accent) => (
        <Touchable
          key={accent}
          role="radio"
          label={t(accent)}
          aria-checked={accent === chosen}
          onPress={() => choose(accent)}
          style={{
            alignItems: "center",
            borderRadius: TOUCH_SIZE / 2,
            backgroundColor: ACCENT_COLOURS[accent][scheme],
          }}
        >
          {accent === chosen && <Icon icon={Check} colour="onAccent" />}
        </Touchable>
      ))}
    </Row>
  );
}

function LanguageRow() {
  const t = useTexts(settingsTexts);
  const [language, setLanguage] = usePreference(languagePreference);
  const options = [
    { value: null, label: t("system") },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <Select
      icon={Languages}
      label={t("language")}
      options={options}
      value={language}
      onChange={setLanguage}
    />
  );
}

function UnitsCard() {
  const t = useTexts(settingsTexts);
  // Until one is chosen, the units in use are the phone's.
  const { distanceUnit, weightUnit } = useFormat();
  const [, setDistanceUnit] = usePreference(distanceUnitPreference);
  const [, setWeightUnit] = usePreference(weightUnitPreference);
  const distanceOptions = (["km", "mi"] as const).map((value) => ({ value, label: t(value) }));
  const weightOptions = (["kg", "lb"] as const).map((value) => ({ value, label: t(value) }));
  return (
    <Card>
      <Field label={t("distance")}>
        <Segmented options={distanceOptions} value={distanceUnit} onChange={setDistanceUnit} />
      </Field>
      <Field label={t("weight")}>
        <Segmented options={weightOptions} value={weightUnit} onChange={setWeightUnit} />
      </Field>
    </Card>
  );
}
