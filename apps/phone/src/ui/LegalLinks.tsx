import { useDevice } from "../device/context";
import { defineTexts } from "../i18n/texts";
import { useTexts } from "../i18n/wording";
import { Row } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const legalTexts = defineTexts("legal", {
  privacyPolicy: {
    en: "Privacy policy",
    pt: "Política de privacidade",
    es: "Política de privacidad",
  },
  terms: { en: "Terms of use", pt: "Termos de uso", es: "Condiciones de uso" },
});

export function LegalLinks() {
  const t = useTexts(legalTexts);
  const { legalDocuments } = useDevice();
  if (legalDocuments.length === 0) return null;
  return (
    <Row gap={24} justify="center" wraps>
      {legalDocuments.map(({ name, open }) => (
        <Touchable key={name} role="link" onPress={open}>
          <Text variant="caption" style={{ textDecorationLine: "underline" }}>
            {t(name)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
