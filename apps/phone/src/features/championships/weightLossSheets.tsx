import { zodResolver } from "@hookform/resolvers/zod";
import { BODY_RANGES } from "@stomp/contract/activities/schemas";
import { eligibility, weighIn, type Eligibility } from "@stomp/contract/championships/schemas";
import { WEIGHT_RANGE_KG } from "@stomp/contract/health/schemas";
import { PROOF_CODE_LIFE_MS } from "@stomp/rules/championships/weightLoss";
import { useQuery } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useApi, useSession } from "../../data/hooks";
import { uploadPhotos } from "../../data/photos";
import { useRefresh } from "../../data/useRefresh";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { DayField } from "../../ui/dateFields";
import { FormNumber } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { PhotoField } from "../../ui/PhotoField";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { useBody, useHeightUnit } from "../activities/body/bodyData";
import { entryTexts } from "./entryTexts";
import { weightLossTexts } from "./weightLossTexts";

export function JoinWeightLossSheet({ route }: ScreenProps<"JoinWeightLoss">) {
  const t = useTexts(weightLossTexts);
  const entryText = useTexts(entryTexts);
  const common = useTexts(commonTexts);
  const { championships } = useApi();
  const refresh = useRefresh("championships");
  const body = useBody().data;
  const form = useForm({
    resolver: zodResolver(eligibility),
    defaultValues: { heightCm: body?.heightCm ?? undefined, kg: body?.weightKg ?? undefined },
  });
  const birthDay = useField(form.control, "birthDay");

  async function join(facts: Eligibility): Promise<void> {
    await championships.join.call({ ...route.params, eligibility: facts });
    await refresh();
  }

  return (
    <FormSheet title={t("aboutYou")} saveLabel={entryText("join")} form={form} onSave={join}>
      <Text colour="muted">{t("eligibility")}</Text>
      <Card isFlush>
        <DayField
          label={t("birthDay")}
          value={birthDay.value ?? null}
          onChange={birthDay.onChange}
          max={useToday()}
          error={form.formState.errors.birthDay && common("required")}
        />
      </Card>
      <FormNumber
        control={form.control}
        name="heightCm"
        label={t("height")}
        range={BODY_RANGES.heightCm}
        {...useHeightUnit()}
      />
      <FormNumber control={form.control} name="kg" {...useWeightField()} />
    </FormSheet>
  );
}

export function ProofWeighInSheet({ route }: ScreenProps<"ProofWeighIn">) {
  const { id } = route.params;
  const t = useTexts(weightLossTexts);
  const entryText = useTexts(entryTexts);
  const format = useFormat();
  const session = useSession();
  const refresh = useRefresh("championships");
  const form = useForm({ resolver: zodResolver(weighIn), defaultValues: { photoId: null } });
  const proof = useProofCode(id);

  async function submit(values: { kg: number; photoId: string | null }): Promise<void> {
    if (values.photoId) await uploadPhotos(session, [values.photoId]);
    await session.api.championships.weighIn({ ...values, id, code: proof.data?.code ?? "" });
    await refresh();
  }

  return (
    <FormSheet
      title={entryText("weighIn")}
      saveLabel={entryText("submit")}
      form={form}
      onSave={submit}
    >
      <Card>
        <Loaded query={proof}>
          {({ code, expiresAtMs }) => (
            <>
              <Text variant="numberHero" colour="accent" isCentred style={{ letterSpacing: 8 }}>
                {code}
              </Text>
              <Text isCentred>{t("codeSteps")}</Text>
              <Text variant="caption" isCentred>
                {t("codeUntil", { time: format.time(expiresAtMs) })}
              </Text>
            </>
          )}
        </Loaded>
      </Card>
      <FormNumber control={form.control} name="kg" hint={t("correction")} {...useWeightField()} />
      <PhotoField
        label={entryText("proofPhoto")}
        sources={["camera"]}
        {...useField(form.control, "photoId")}
      />
      <Text variant="caption">{entryText("photoNeededBody")}</Text>
    </FormSheet>
  );
}

/** Each request replaces the code, so coming back from the camera must not ask again. */
function useProofCode(id: string) {
  const { api } = useSession();
  return useQuery({
    queryKey: ["proofCode", id],
    queryFn: () => api.championships.issueProofCode({ id }),
    staleTime: PROOF_CODE_LIFE_MS,
    refetchInterval: PROOF_CODE_LIFE_MS,
    gcTime: 0,
  });
}

function useWeightField() {
  const t = useTexts(weightLossTexts);
  const { weightUnit, weightUnitKg } = useFormat();
  return { label: t("weight"), range: WEIGHT_RANGE_KG, unit: weightUnit, scale: weightUnitKg };
}
