import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_PRODUCT_PHOTOS,
  PRICE_CENTS,
  productDraft,
  type Product,
  type ProductDraft,
} from "@stomp/contract/store/schemas";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useSession } from "../../../data/hooks";
import { uploadPhotos } from "../../../data/photos";
import { useRefresh } from "../../../data/useRefresh";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { FormNumber, FormText } from "../../../ui/formFields";
import { FormSheet, useField } from "../../../ui/FormSheet";
import { SwitchRow } from "../../../ui/ListRow";
import { PhotosField } from "../../../ui/PhotosField";
import { useQuote } from "../hooks";
import { blankVariant, SizesField } from "./SizesField";
import { operatorTexts } from "./texts";

export function ProductSheet({ route }: ScreenProps<"EditProduct">) {
  const { product } = route.params;
  const t = useTexts(operatorTexts);
  const refresh = useRefresh("store");
  const session = useSession();
  const currency = useQuote(false).data?.currency;
  const [defaultValues] = useState(() =>
    product ? draftOf(product) : blankDraft(session.device.newId),
  );
  const form = useForm<ProductDraft>({
    resolver: zodResolver(productDraft),
    defaultValues,
  });
  const { control } = form;
  const listing = useField(control, "isListed");

  async function save(draft: ProductDraft): Promise<void> {
    await uploadPhotos(session, draft.photoIds);
    await session.api.store.operator.saveProduct(draft).finally(refresh);
  }

  return (
    <FormSheet title={t(product ? "editProduct" : "newProduct")} form={form} onSave={save}>
      <PhotosField
        label={t("photos")}
        maxCount={MAX_PRODUCT_PHOTOS}
        {...useField(control, "photoIds")}
      />
      <FormText control={control} name="name" label={t("name")} />
      <FormNumber
        control={control}
        name="priceCents"
        label={t("price")}
        unit={currency}
        range={PRICE_CENTS}
        scale={100}
        isWhole
      />
      <FormText control={control} name="description" label={t("description")} multiline />
      <SizesField control={control} />
      <Card isFlush>
        <SwitchRow
          title={t("listed")}
          detail={t("listedDetail")}
          isOn={listing.value}
          onChange={listing.onChange}
        />
      </Card>
    </FormSheet>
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
