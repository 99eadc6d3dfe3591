import { zodResolver } from "@hookform/resolvers/zod";
import { barcode } from "@stomp/contract/nutrition/schemas";
import type { Food } from "@stomp/rules/nutrition/nutrients";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { useDevice } from "../../device/context";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { FormText } from "../../ui/formFields";
import { Screen } from "../../ui/Screen";
import { findProduct } from "./openFoodFacts";
import { foodTexts } from "./texts";

const formSchema = z.object({ barcode });

type BarcodeStepProps = { actions: ReactNode; onFind(food: Food): void; onTypeFigures(): void };

export function BarcodeStep({ actions, onFind, onTypeFigures }: BarcodeStepProps) {
  const t = useTexts(foodTexts);
  const common = useTexts(commonTexts);
  const { BarcodeCamera, foodFacts, openSystemSettings } = useDevice();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { barcode: "" } });
  const lookUp = useMutation({
    mutationFn: (barcode: string) => findProduct(foodFacts, barcode),
    meta: { showsOwnError: true },
  });
  const submit = form.handleSubmit(({ barcode }) =>
    lookUp.mutate(barcode, { onSuccess: (food) => food && onFind(food) }),
  );

  function scan(scanned: string): void {
    // The camera reports a code on every frame, and the service allows 15 reads a minute.
    if (scanned === form.getValues("barcode")) return;
    form.setValue("barcode", scanned);
    void submit();
  }

  const openSettings = { label: common("openSettings"), onPress: openSystemSettings };
  return (
    <Screen
      title={t("scan")}
      actions={actions}
      footer={<Button label={t("lookUp")} isBusy={lookUp.isPending} onPress={submit} />}
    >
      <Card isFlush>
        <BarcodeCamera
          onScan={scan}
          whenDenied={<Banner title={t("cameraDenied")} action={openSettings} />}
        />
      </Card>
      {(lookUp.isError || lookUp.data === null) && (
        <Banner
          tone="warning"
          title={t(lookUp.isError ? "lookUpFailed" : "unknownProduct")}
          action={{ label: t("typeFigures"), onPress: onTypeFigures }}
        />
      )}
      <FormText
        control={form.control}
        name="barcode"
        label={t("barcode")}
        hint={t("productCredit")}
        invalidText={t("badBarcode")}
        inputMode="numeric"
      />
    </Screen>
  );
}
