import { MAX_SIZES, STOCK, type ProductDraft } from "@stomp/contract/store/schemas";
import Trash from "lucide-react-native/icons/trash";
import { useFieldArray, useFormState, type Control } from "react-hook-form";
import { useDevice } from "../../../device/context";
import { useTexts } from "../../../i18n/wording";
import { IconButton } from "../../../ui/Button";
import { Section } from "../../../ui/Card";
import { FormNumber, FormText } from "../../../ui/formFields";
import { Column, Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { storeTexts } from "../texts";
import { operatorTexts } from "./texts";

export function blankVariant(id: string): ProductDraft["variants"][number] {
  return { id, size: "", stock: 0, seenStock: 0 };
}

export function SizesField({ control }: { control: Control<ProductDraft> }) {
  const t = useTexts(operatorTexts);
  const oneSize = useTexts(storeTexts)("oneSize");
  const { newId } = useDevice();
  const { fields, append, remove } = useFieldArray({ control, name: "variants" });
  const error = useFormState({ control }).errors.variants;
  const addSize = { label: t("addSize"), onPress: () => append(blankVariant(newId())) };
  return (
    <Section title={t("sizes")} action={fields.length < MAX_SIZES ? addSize : undefined}>
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start">
          <Column fills>
            <FormText
              control={control}
              name={`variants.${index}.size`}
              label={t("size")}
              placeholder={oneSize}
              autoCapitalize="characters"
            />
          </Column>
          <Column fills>
            <FormNumber
              control={control}
              name={`variants.${index}.stock`}
              label={t("stock")}
              range={STOCK}
              isWhole
              selectTextOnFocus
            />
          </Column>
          {fields.length > 1 && (
            <Column style={{ marginTop: 24 }}>
              <IconButton icon={Trash} label={t("removeSize")} onPress={() => remove(index)} />
            </Column>
          )}
        </Row>
      ))}
      {(error?.root ?? error)?.type === "custom" && (
        <Text variant="caption" colour="danger" role="alert">
          {t("sizeTwice")}
        </Text>
      )}
    </Section>
  );
}
