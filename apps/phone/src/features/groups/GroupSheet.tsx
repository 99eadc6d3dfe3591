import { zodResolver } from "@hookform/resolvers/zod";
import { groupDraft } from "@stomp/contract/social/groups";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useDevice } from "../../device/context";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { FormText } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { SwitchRow } from "../../ui/ListRow";
import { useSaveSocial } from "../social/hooks";
import { groupTexts } from "./texts";

export function GroupSheet({ route, navigation }: ScreenProps<"EditGroup">) {
  const { group } = route.params;
  const t = useTexts(groupTexts);
  const device = useDevice();
  const save = useSaveSocial();
  const [id] = useState(() => device.newId());
  const form = useForm({
    resolver: zodResolver(groupDraft),
    defaultValues: group ?? { id, name: "", description: "", isOpen: false },
  });
  const { value: isOpen = false, onChange } = useField(form.control, "isOpen");
  return (
    <FormSheet
      title={t(group ? "editGroup" : "newGroup")}
      form={form}
      onSave={(draft) => save(({ groups }) => groups.save(draft))}
      onSaved={() => !group && navigation.navigate("Group", { id })}
    >
      <FormText control={form.control} name="name" label={t("name")} />
      <FormText control={form.control} name="description" label={t("description")} multiline />
      <Card isFlush>
        <SwitchRow
          title={t("openGroup")}
          detail={t(isOpen ? "openMeaning" : "closedMeaning")}
          isOn={isOpen}
          onChange={onChange}
        />
      </Card>
    </FormSheet>
  );
}
