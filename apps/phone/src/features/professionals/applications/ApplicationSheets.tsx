import { zodResolver } from "@hookform/resolvers/zod";
import {
  application,
  presentation,
  PROFESSIONAL_KINDS,
  type Application,
} from "@stomp/contract/professionals/schemas";
import Briefcase from "lucide-react-native/icons/briefcase";
import { FormProvider, useForm, useFormContext } from "react-hook-form";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Card } from "../../../ui/Card";
import { FormText } from "../../../ui/formFields";
import { FormSheet, useField } from "../../../ui/FormSheet";
import { Select } from "../../../ui/Select";
import { Field } from "../../../ui/TextField";
import { useProfile } from "../../account/profile";
import { RegionPicker } from "../../account/RegionPicker";
import { useSend } from "../hooks";
import { applicationTexts } from "../texts/applications";
import { directoryTexts } from "../texts/directory";

export function ApplicationSheet({ route }: ScreenProps<"ApplyAsProfessional">) {
  const t = useTexts(applicationTexts);
  const directory = useTexts(directoryTexts);
  const send = useSend();
  const blank: Application = {
    kind: "trainer",
    name: "",
    region: useProfile()?.region ?? "",
    bio: "",
    credentials: "",
  };
  const form = useForm({
    resolver: zodResolver(application),
    defaultValues: route.params.earlier ?? blank,
  });
  const { control } = form;
  const kinds = PROFESSIONAL_KINDS.map((value) => ({ value, label: directory(value) }));
  return (
    <FormSheet
      title={t("application")}
      saveLabel={useTexts(commonTexts)("send")}
      form={form}
      onSave={(values) => send((api) => api.applications.apply(values))}
    >
      <Card isFlush>
        <Select
          label={directory("kind")}
          icon={Briefcase}
          options={kinds}
          {...useField(control, "kind")}
        />
      </Card>
      <FormText control={control} name="name" label={t("name")} autoCapitalize="words" />
      <FormText
        control={control}
        name="credentials"
        label={directory("credentials")}
        hint={t("credentialsHint")}
      />
      <FormProvider {...form}>
        <PresentationFields />
      </FormProvider>
    </FormSheet>
  );
}

export function PresentationSheet({ route }: ScreenProps<"EditPresentation">) {
  const send = useSend();
  const form = useForm({
    resolver: zodResolver(presentation),
    defaultValues: route.params.professional,
  });
  return (
    <FormSheet
      title={useTexts(applicationTexts)("profile")}
      form={form}
      onSave={(values) => send((api) => api.pro.updateProfile(values))}
    >
      <FormProvider {...form}>
        <PresentationFields />
      </FormProvider>
    </FormSheet>
  );
}

function PresentationFields() {
  const t = useTexts(applicationTexts);
  const { control, formState } = useFormContext<Pick<Application, "region" | "bio">>();
  return (
    <>
      <Field label={t("where")} error={formState.errors.region && t("regionNeeded")}>
        <Card isFlush>
          <RegionPicker {...useField(control, "region")} />
        </Card>
      </Field>
      <FormText control={control} name="bio" label={t("bio")} multiline />
    </>
  );
}
