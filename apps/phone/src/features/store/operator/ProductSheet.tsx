import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_PRODUCT_PHOTOS,
  PRICE_CENTS,
  productDraft,
  type Product,
  type ProductDraft,
} from "@stomp/contract/store/schemas";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Controller, useController, useForm, type Control } from "react-hook-form";
import { useSession } from "../../../data/hooks";
import { uploadPhotos } from "../../../data/photos";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Card, Section } from "../../../ui/Card";
import { useDiscardGuard } from "../../../ui/feedback";
import { FormNumber, FormText } from "../../../ui/formFields";
import { Column, Row } from "../../../ui/layout";
import { SwitchRow } from "../../../ui/ListRow";
import { PhotoField } from "../../../ui/PhotoField";
import { Screen } from "../../../ui/Screen";
import { useRefreshStore } from "../hooks";
import { blankVariant, SizesField } from "./SizesField";
import { operatorTexts } from "./texts";

export function ProductSheet({ route }: ScreenProps<"EditProduct">) {
  const { product } = route.params;
  const t = useTexts(operatorTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const [defaultValues] = useState(() =>
    product ? draftOf(product) : blankDraft(session.device.newId),
  );
  const { control, handleSubmit, formState } = useForm<ProductDraft>({
    resolver: zodResolver(productDraft),
    defaultValues,
  });
  const save = useMutation({
    async mutationFn(draft: ProductDraft) {
      await uploadPhotos(session, draft.photoIds);
      await session.api.store.operator.saveProduct(draft);
    },
    onSuccess: useDiscardGuard(formState.isDirty),
    onSettled: useRefreshStore(),
  });

  return (
    <Screen
      title={t(product ? "editProduct" : "newProduct")}
      footer={
        <Button
          label={common("save")}
          isBusy={save.isPending}
          onPress={handleSubmit((draft) => save.mutate(draft))}
        />
      }
    >
      <FormText control={control} name="name" label={t("name")} />
      <FormNumber
        control={control}
        name="priceCents"
        label={t("price")}
        unit={product?.currency}
        range={PRICE_CENTS}
        scale={100}
        isWhole
      />
      <FormText control={control} name="description" label={t("description")} multiline />
      <SizesField control={control} />
      <PhotosField control={control} />
      <Card isFlush>
        <Controller
          control={control}
          name="isListed"
          render={({ field }) => (
            <SwitchRow
              title={t("listed")}
              detail={t("listedDetail")}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </Screen>
  );
}

function PhotosField({ control }: { control: Control<ProductDraft> }) {
  const t = useTexts(operatorTexts);
  const { value: photoIds, onChange } = useController({ control, name: "photoIds" }).field;
  return (
    <Section title={t("photos")}>
      <Row gap={8} justify="space-between" wraps>
        {photoIds.map((id) => (
          <Column key={id} style={{ width: "48%" }}>
            <PhotoField
              value={id}
              onChange={() => onChange(photoIds.filter((other) => other !== id))}
            />
          </Column>
        ))}
      </Row>
      {photoIds.length < MAX_PRODUCT_PHOTOS && (
        <PhotoField value={null} onChange={(id) => onChange([...photoIds, id])} />
      )}
    </Section>
  );
}

function draftOf({ currency, ...product }: Product): Partial<ProductDraft> {
  return {
    ...product,
    variants: product.variants.map((variant) => ({ ...variant, seenStock: variant.stock })),
  };
}

function blankDraft(newId: () => string): Partial<ProductDraft> {
  return {
    id: newId(),
    name: "",
    description: "",
    priceCents: undefined,
    isListed: true,
    photoIds: [],
    variants: [blankVariant(newId())],
  };
}
