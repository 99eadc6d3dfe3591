import { zodResolver } from "@hookform/resolvers/zod";
import {
  CHAMPIONSHIP_SPORTS,
  championshipDraft,
  TERM_RANGES,
  type ChampionshipDraft,
} from "@stomp/contract/championships/schemas";
import { CHAMPIONSHIP_KINDS } from "@stomp/rules/championships/championship";
import { DEFAULT_COUNTED_MEMBERS } from "@stomp/rules/championships/scores";
import { addDays } from "@stomp/rules/time";
import { instantOf } from "@stomp/rules/wallClock";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useApi } from "../../../data/hooks";
import { useRefresh } from "../../../data/useRefresh";
import { useDevice } from "../../../device/context";
import { useFormat, useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { DateTimeField } from "../../../ui/dateFields";
import { FormNumber, FormText } from "../../../ui/formFields";
import { FormSheet, useField } from "../../../ui/FormSheet";
import { SwitchRow } from "../../../ui/ListRow";
import { MultiChoice } from "../../../ui/MultiChoice";
import { Select } from "../../../ui/Select";
import { Text } from "../../../ui/Text";
import { useToday } from "../../../ui/useNow";
import { sportTexts } from "../../activities/sports";
import { termsTexts } from "../termsTexts";
import { championshipTexts } from "../texts";
import { KIND_LOOKS } from "../wording";
import { organiserTexts } from "./texts";

const USUAL_DAYS = 7;
const USUAL_CAPACITY = 500;

export function TermsSheet({ route, navigation }: ScreenProps<"EditChampionship">) {
  const { draft } = route.params;
  const t = useTexts(organiserTexts);
  const term = useTexts(termsTexts);
  const general = useTexts(championshipTexts);
  const sportName = useTexts(sportTexts);
  const { organiser } = useApi().championships;
  const refresh = useRefresh("championships");
  const currency = useQuery(organiser.getFeeCurrency.queryOptions()).data?.currency;
  const blank = useBlankDraft();
  const form = useForm({ resolver: zodResolver(championshipDraft), defaultValues: draft ?? blank });
  const { control } = form;
  const { errors } = form.formState;
  const kind = useField(control, "kind");
  const sports = useField(control, "sports");
  const needsPhoto = useField(control, "needsPhoto");

  const kindOptions = CHAMPIONSHIP_KINDS.map((value) => ({
    value,
    label: general(value),
    icon: KIND_LOOKS[value].icon,
  }));
  const sportOptions = CHAMPIONSHIP_SPORTS.map((value) => ({ value, label: sportName(value) }));
  return (
    <FormSheet
      title={t(draft ? "edit" : "create")}
      saveLabel={draft ? undefined : t("saveDraft")}
      form={form}
      onSave={(terms) => organiser.save.call(terms).then(refresh)}
      onSaved={() => !draft && navigation.navigate("ManageChampionship", { id: blank.id })}
    >
      <FormText control={control} name="name" label={t("name")} />
      <Card isFlush>
        <Select
          label={t("kind")}
          options={kindOptions}
          icon={KIND_LOOKS[kind.value].icon}
          {...kind}
        />
        <DateTimeField label={term("start")} {...useField(control, "startAtMs")} />
        <DateTimeField
          label={term("end")}
          error={errors.endAtMs && t("badEnd")}
          {...useField(control, "endAtMs")}
        />
      </Card>
      {kind.value !== "weightLoss" && (
        <>
          <MultiChoice label={term("sports")} options={sportOptions} {...sports} />
          {errors.sports && (
            <Text variant="caption" colour="danger" role="alert">
              {t(sports.value.length === 0 ? "noSport" : "noTreadmill")}
            </Text>
          )}
          <Card isFlush>
            <SwitchRow
              title={t("needsPhoto")}
              detail={t("needsPhotoDetail")}
              isOn={needsPhoto.value}
              onChange={needsPhoto.onChange}
            />
          </Card>
        </>
      )}
      {kind.value === "team" && (
        <FormNumber
          control={control}
          name="countedMembers"
          label={t("countedMembers")}
          range={TERM_RANGES.countedMembers}
          isWhole
        />
      )}
      <FormNumber
        control={control}
        name="capacity"
        label={t("capacity")}
        range={TERM_RANGES.capacity}
        isWhole
      />
      {currency !== null && (
        <FormNumber
          control={control}
          name="feeCents"
          label={term("fee")}
          hint={t("feeHint")}
          unit={currency}
          range={TERM_RANGES.feeCents}
          scale={100}
          isWhole
        />
      )}
      <FormText control={control} name="prize" label={general("prize")} />
      <FormNumber
        control={control}
        name="prizePlaces"
        label={t("prizePlaces")}
        range={TERM_RANGES.prizePlaces}
        isWhole
      />
      <FormText
        control={control}
        name="rules"
        label={term("rules")}
        hint={t("rulesHint")}
        multiline
      />
    </FormSheet>
  );
}

/** A week from the next midnight. */
function useBlankDraft(): ChampionshipDraft {
  const [id] = useState(useDevice().newId);
  const { timeZone } = useFormat();
  const today = useToday();
  const midnightIn = (dayCount: number) =>
    instantOf({ day: addDays(today, dayCount), minuteOfDay: 0 }, timeZone);
  return {
    id,
    kind: "distance",
    name: "",
    sports: ["run"],
    startAtMs: midnightIn(1),
    endAtMs: midnightIn(1 + USUAL_DAYS),
    capacity: USUAL_CAPACITY,
    feeCents: null,
    prize: "",
    prizePlaces: 1,
    countedMembers: DEFAULT_COUNTED_MEMBERS,
    needsPhoto: false,
    rules: "",
  };
}
