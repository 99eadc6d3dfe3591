import type { Quote, SavedAddress } from "@stomp/contract/store/schemas";
import { useMutation, useQuery } from "@tanstack/react-query";
import Coins from "lucide-react-native/icons/coins";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useApi } from "../../data/hooks";
import { useDevice } from "../../device/context";
import { useFormat, useTexts, useWording } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { ChoiceRow } from "../../ui/ChoiceRow";
import { ListRow, SwitchRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { paymentTexts } from "../payments/texts";
import { addressLines } from "./addressLines";
import { addressTexts } from "./addressTexts";
import { exceedsStock, useCart, useQuote, useRefreshOrders } from "./hooks";
import { LinesCard } from "./LinesCard";
import { storeTexts } from "./texts";
import { TotalsCard } from "./TotalsCard";

export function CheckoutScreen() {
  const t = useTexts(storeTexts);
  const format = useFormat();
  const [usesCredits, setUsesCredits] = useState(true);
  const [chosenId, setChosenId] = useState<string>();
  const quoteQuery = useQuote(usesCredits);
  const addresses = useQuery(useApi().store.listAddresses.queryOptions());
  const addressId = chosenId ?? addresses.data?.items[0]?.id;
  const footer = quoteQuery.data && addresses.data && (
    <PlaceOrder quote={quoteQuery.data} usesCredits={usesCredits} addressId={addressId} />
  );

  return (
    <Screen title={t("checkout")} footer={footer}>
      <Loaded query={quoteQuery}>
        {(quote) => (
          <>
            <Section title={t("deliverTo")}>
              <Loaded query={addresses}>
                {({ items }) => (
                  <AddressChoice addresses={items} value={addressId} onChange={setChosenId} />
                )}
              </Loaded>
            </Section>
            <LinesCard lines={quote.lines} currency={quote.currency} />
            {quote.balanceCents > 0 && (
              <Card isFlush>
                <SwitchRow
                  icon={Coins}
                  title={t("useCredits")}
                  detail={t("available", {
                    amount: format.money(quote.balanceCents, quote.currency),
                  })}
                  isOn={usesCredits}
                  onChange={setUsesCredits}
                />
              </Card>
            )}
            <TotalsCard totals={quote} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

type AddressChoiceProps = {
  addresses: SavedAddress[];
  value?: string;
  onChange(id: string | undefined): void;
};

function AddressChoice({ addresses, value, onChange }: AddressChoiceProps) {
  const t = useTexts(addressTexts);
  const { language } = useWording();
  const navigation = useAppNavigation();

  function addAddress(): void {
    // With no choice made, the newest address is the one used.
    onChange(undefined);
    navigation.navigate("EditAddress", {});
  }

  return (
    <Card isFlush>
      {addresses.map((address) => (
        <ChoiceRow
          key={address.id}
          icon={MapPin}
          title={address.recipient}
          detail={addressLines(address, language)}
          isChosen={address.id === value}
          onChoose={() => onChange(address.id)}
        />
      ))}
      <ListRow icon={Plus} title={t("newAddress")} onPress={addAddress} />
    </Card>
  );
}

function PlaceOrder({
  quote,
  usesCredits,
  addressId,
}: {
  quote: Quote;
  usesCredits: boolean;
  addressId?: string;
}) {
  const t = useTexts(storeTexts);
  const paymentText = useTexts(paymentTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const refresh = useRefreshOrders();
  const [, setCart] = useCart();
  // One id for every tap on this screen, so that a repeat cannot order twice.
  const [id] = useState(useDevice().newId);
  const checkOut = useMutation(
    useApi().store.checkOut.mutationOptions({
      onError: () => void refresh(),
      onSuccess() {
        navigation.popTo("Store");
        navigation.navigate("Order", { id, paysAtOnce: true });
        setCart([]);
        void refresh();
      },
    }),
  );

  if (!quote.isPayable) return <Banner title={t("notPayable")} />;
  if (exceedsStock(quote.lines))
    return <Button label={t("reviewCart")} onPress={navigation.goBack} />;
  if (!addressId)
    return (
      <Button label={t("addAddress")} onPress={() => navigation.navigate("EditAddress", {})} />
    );
  const { creditsCents, moneyCents, currency, lines } = quote;
  return (
    <Button
      label={
        moneyCents > 0
          ? paymentText("pay", { amount: format.money(moneyCents, currency) })
          : t("placeOrder")
      }
      isBusy={checkOut.isPending}
      isDisabled={lines.length === 0}
      onPress={() =>
        checkOut.mutate({
          id,
          addressId,
          usesCredits,
          cart: lines,
          shown: { creditsCents, moneyCents },
        })
      }
    />
  );
}
