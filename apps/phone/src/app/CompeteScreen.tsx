import { useState, type ComponentType } from "react";
import { Championships } from "../features/championships/Championships";
import { championshipTexts } from "../features/championships/texts";
import { Rankings } from "../features/rankings/Rankings";
import { rankingTexts } from "../features/rankings/texts";
import { Teams } from "../features/teams/Teams";
import { teamTexts } from "../features/teams/texts";
import type { Texts } from "../i18n/texts";
import { useTexts, useWording } from "../i18n/wording";
import { Column } from "../ui/layout";
import { Screen } from "../ui/Screen";
import { Segmented } from "../ui/Segmented";
import { SCREEN_PADDING } from "../ui/theme";
import { appTexts } from "./texts";

/** `Content` fills the screen below the switch and scrolls by itself. */
type Section = { texts: Texts<"title">; Content: ComponentType };

const SECTIONS: Section[] = [
  { texts: rankingTexts, Content: Rankings },
  { texts: championshipTexts, Content: Championships },
  { texts: teamTexts, Content: Teams },
];

export function CompeteScreen() {
  const t = useTexts(appTexts);
  const { language } = useWording();
  const [section, setSection] = useState(SECTIONS[0]!);
  const options = SECTIONS.map((value) => ({ value, label: value.texts[language]("title") }));
  return (
    <Screen title={t("Compete")} layout="fixed">
      <Column style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 }}>
        <Segmented options={options} value={section} onChange={setSection} />
      </Column>
      <section.Content />
    </Screen>
  );
}
