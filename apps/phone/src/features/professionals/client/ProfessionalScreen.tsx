import type { Professional } from "@stomp/contract/professionals/schemas";
import { useQuery } from "@tanstack/react-query";
import { useApi, useSession } from "../../../data/hooks";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Screen } from "../../../ui/Screen";
import { Loaded, shownData } from "../../../ui/states";
import { ProfessionalCard } from "../ProfessionalCard";
import { linkTexts } from "../texts/links";

export function ProfessionalScreen({ route }: ScreenProps<"Professional">) {
  const { id } = route.params;
  const profile = useQuery(useApi().professionals.directory.get.queryOptions({ input: { id } }));
  const isOwn = useSession().userId === id;
  const professional = shownData(profile);
  return (
    <Screen
      footer={
        professional &&
        !isOwn && <LinkButton professional={professional} linkId={professional.linkId} />
      }
    >
      <Loaded query={profile}>
        {(professional) => <ProfessionalCard professional={professional} />}
      </Loaded>
    </Screen>
  );
}

function LinkButton({
  professional,
  linkId,
}: {
  professional: Professional;
  linkId: string | null;
}) {
  const t = useTexts(linkTexts);
  const { navigate } = useAppNavigation();
  if (linkId)
    return (
      <Button
        variant="secondary"
        label={t("openLink")}
        onPress={() => navigate("ProfessionalLink", { linkId })}
      />
    );
  return <Button label={t("ask")} onPress={() => navigate("AskProfessional", { professional })} />;
}
