import { zodResolver } from "@hookform/resolvers/zod";
import { BODY_RANGES, bodyData } from "@stomp/contract/activities/schemas";
import { weighIn, WEIGHT_RANGE_KG } from "@stomp/contract/health/schemas";
import { useForm } from "react-hook-form";
import { useSession } from "../../../data/hooks";
import { defineTexts } from "../../../i18n/texts";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { FormNumber } from "../../../ui/formFields";
import { FormSheet, useField } from "../../../ui/FormSheet";
import { Select } from "../../../ui/Select";
import { Loaded } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { useToday } from "../../../ui/useNow";
import { saveBody, useBody, useHeightUnit, type Body } from "./bodyData";

export const bodyTexts = defineTexts("bodyData", {
  title: { en: "Body data", pt: "Dados corporais", es: "Datos corporales" },
  purpose: {
    en: "All optional. They sharpen heart-rate zones, and the calories and load of your next activities.",
    pt: "Tudo opcional. Eles afinam as zonas cardíacas, e as calorias e a carga das próximas atividades.",
    es: "Todo es opcional. Afinan las zonas cardíacas, y las calorías y la carga de tus próximas actividades.",
  },
  sex: { en: "Sex", pt: "Sexo", es: "Sexo" },
  female: { en: "Female", pt: "Feminino", es: "Femenino" },
  male: { en: "Male", pt: "Masculino", es: "Masculino" },
  unsaid: { en: "Not given", pt: "Não informado", es: "Sin indicar" },
  birthYear: { en: "Year of birth", pt: "Ano de nascimento", es: "Año de nacimiento" },
  height: { en: "Height", pt: "Altura", es: "Altura" },
  weight: { en: "Weight", pt: "Peso", es: "Peso" },
  weightHint: {
    en: "A new weight is logged as today's weigh-in.",
    pt: "Um peso novo entra como a pesagem de hoje.",
    es: "Un peso nuevo se anota como el pesaje de hoy.",
  },
  resting: { en: "Resting heart rate", pt: "Frequência em repouso", es: "Frecuencia en reposo" },
  max: { en: "Maximum heart rate", pt: "Frequência máxima", es: "Frecuencia máxima" },
  maxHint: {
    en: "Left empty, it is estimated from your age.",
    pt: "Em branco, é estimada pela sua idade.",
    es: "Si la dejas vacía, se estima por tu edad.",
  },
  bpm: { en: "bpm", pt: "bpm", es: "lpm" },
});

const formSchema = bodyData.extend({ weightKg: weighIn.shape.kg.nullable() });

export function BodyDataSheet() {
  return <Loaded query={useBody()}>{(body) => <BodyForm body={body} />}</Loaded>;
}

function BodyForm({ body }: { body: Body }) {
  const t = useTexts(bodyTexts);
  const format = useFormat();
  const session = useSession();
  const today = useToday();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: body });
  const { control } = form;
  const sexes = (["female", "male", null] as const).map((value) => ({
    value,
    label: t(value ?? "unsaid"),
  }));
  const heightUnit = useHeightUnit();
  const years = { ...BODY_RANGES.birthYear, max: new Date(today).getUTCFullYear() };

  return (
    <FormSheet
      title={t("title")}
      form={form}
      onSave={(changed) => saveBody(session, changed, today)}
    >
      <Text colour="muted">{t("purpose")}</Text>
      <Card isFlush>
        <Select label={t("sex")} options={sexes} {...useField(control, "sex")} />
      </Card>
      <FormNumber control={control} name="birthYear" label={t("birthYear")} range={years} isWhole />
      <FormNumber
        control={control}
        name="heightCm"
        label={t("height")}
        range={BODY_RANGES.heightCm}
        {...heightUnit}
      />
      <FormNumber
        control={control}
        name="weightKg"
        label={t("weight")}
        hint={t("weightHint")}
        range={WEIGHT_RANGE_KG}
        scale={format.weightUnitKg}
        unit={format.weightUnit}
      />
      <FormNumber
        control={control}
        name="restingHeartRateBpm"
        label={t("resting")}
        range={BODY_RANGES.restingHeartRateBpm}
        unit={t("bpm")}
        isWhole
      />
      <FormNumber
        control={control}
        name="maxHeartRateBpm"
        label={t("max")}
        hint={t("maxHint")}
        range={BODY_RANGES.maxHeartRateBpm}
        unit={t("bpm")}
        isWhole
      />
    </FormSheet>
  );
}
