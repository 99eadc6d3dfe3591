import { zodResolver } from "@hookform/resolvers/zod";
import type { Place } from "@stomp/contract/routes/places";
import { savedAddress, type SavedAddress } from "@stomp/contract/store/schemas";
import { COUNTRIES } from "@stomp/rules/store/countries";
import { useState } from "react";
import { useController, useForm, type Control } from "react-hook-form";
import { useSession } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useDevice } from "../../device/context";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts, useWording } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { FormText } from "../../ui/formFields";
import { FormSheet } from "../../ui/FormSheet";
import { Column, Row } from "../../ui/layout";
import { SearchSelect } from "../../ui/SearchSelect";
import { Text } from "../../ui/Text";
import { useProfile } from "../account/profile";
import { PlaceSearch } from "../places/PlaceSearch";
import { countryName } from "./addressLines";
import { addressTexts } from "./addressTexts";

const BLANK = { line1: "", line2: "", city: "", postcode: "", country: "" };

export function AddressSheet({ route }: ScreenProps<"EditAddress">) {
  const { address } = route.params;
  const t = useTexts(addressTexts);
  const { api } = useSession();
  const refresh = useRefresh("store");
  const [newId] = useState(useDevice().newId);
  const recipient = useProfile()?.displayName ?? "";
  const form = useForm({
    resolver: zodResolver(savedAddress),
    defaultValues: address ?? { ...BLANK, id: newId, recipient },
  });
  const { control, formState, setValue } = form;

  function fillFrom(place: Place): void {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue(
      "line1",
      [place.street ?? place.name, place.houseNumber].filter(Boolean).join(" "),
      options,
    );
    setValue("postcode", place.postcode ?? "", options);
    setValue("city", place.city ?? "", options);
    setValue("country", place.countryCode ?? "", options);
  }

  return (
    <FormSheet
      title={t(address ? "editAddress" : "newAddress")}
      form={form}
      onSave={(values) => api.store.saveAddress(values).then(refresh)}
      onDelete={address && (() => api.store.deleteAddress({ id: address.id }).then(refresh))}
    >
      <PlaceSearch label={t("search")} onPick={fillFrom} />
      <FormText
        control={control}
        name="recipient"
        label={t("recipient")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormText control={control} name="line1" label={t("line1")} autoComplete="address-line1" />
      <FormText control={control} name="line2" label={t("line2")} autoComplete="address-line2" />
      <Row align="flex-start">
        <Column fills>
          <FormText
            control={control}
            name="postcode"
            label={t("postcode")}
            autoComplete="postal-code"
            autoCapitalize="characters"
          />
        </Column>
        <Column fills>
          <FormText control={control} name="city" label={t("city")} autoCapitalize="words" />
        </Column>
      </Row>
      <CountryField control={control} />
    </FormSheet>
  );
}

function CountryField({ control }: { control: Control<SavedAddress> }) {
  const t = useTexts(addressTexts);
  const common = useTexts(commonTexts);
  const { language } = useWording();
  const { field, fieldState } = useController({ control, name: "country" });
  const listOptions = () =>
    COUNTRIES.map(({ code, names }) => ({ value: code, label: names[language] })).sort((a, b) =>
      a.label.localeCompare(b.label),
    );
  return (
    <Column gap={4}>
      <Card isFlush>
        <SearchSelect
          label={t("country")}
          chosen={countryName(field.value, language) ?? common("choose")}
          listOptions={listOptions}
          value={field.value}
          onChange={field.onChange}
        />
      </Card>
      {fieldState.error && (
        <Text variant="caption" colour="danger" role="alert">
          {common("required")}
        </Text>
      )}
    </Column>
  );
}
