import type { Order } from "@stomp/contract/store/schemas";
import { RESERVATION_MS } from "@stomp/rules/payments/payment";
import { dayInZone } from "@stomp/rules/time";
import MapPin from "lucide-react-native/icons/map-pin";
import Share from "lucide-react-native/icons/share";
import Truck from "lucide-react-native/icons/truck";
import { useDevice } from "../../device/context";
import { useFormat, useTexts, useWording } from "../../i18n/wording";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ProgressBar } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { addressLines } from "./addressLines";
import { LinesCard } from "./LinesCard";
import { orderTexts } from "./orderTexts";
import { TotalsCard } from "./TotalsCard";

const STEPS = ["created", "paid", "shipped", "delivered"] as const;

/** An order as its buyer and the operator both see it. */
export function OrderDetails({ order }: { order: Order }) {
  const t = useTexts(orderTexts);
  const format = useFormat();
  return (
    <>
      <Card>
        <Column gap={4}>
          <Text variant="title">{t(order.state)}</Text>
          {order.state === "pending" && (
            <Text colour="muted">
              {t("reservedUntil", { time: format.time(order.createdAtMs + RESERVATION_MS) })}
            </Text>
          )}
          {order.state === "paid" && <Text colour="muted">{t("beingPacked")}</Text>}
          {order.cancelReason && <Text colour="muted">{t(order.cancelReason)}</Text>}
        </Column>
        {order.state === "cancelled" ? <Refunds order={order} /> : <Steps order={order} />}
      </Card>
      {order.delivery && <DeliveryCard delivery={order.delivery} />}
      <LinesCard lines={order.lines} currency={order.currency} />
      <TotalsCard totals={order} />
    </>
  );
}

function Steps({ order }: { order: Order }) {
  const t = useTexts(orderTexts);
  const format = useFormat();
  return (
    <Row gap={4} align="flex-start">
      {STEPS.map((step) => {
        const atMs = order[`${step}AtMs`];
        return (
          <Column key={step} gap={4} fills>
            <ProgressBar label={t(`${step}Step`)} fraction={atMs ? 1 : 0} />
            <Text variant="label" isConfined colour={atMs ? "text" : "muted"}>
              {t(`${step}Step`)}
            </Text>
            {atMs !== null && (
              <Text variant="tiny" isConfined>
                {format.day(dayInZone(atMs, format.timeZone), "short")}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

function Refunds({ order: { payment, moneyCents, creditsCents, currency } }: { order: Order }) {
  const t = useTexts(orderTexts);
  const format = useFormat();
  const amount = format.money(moneyCents, currency);
  return (
    <>
      {payment?.state === "refundDue" && (
        <Text variant="strong">{t("moneyComing", { amount })}</Text>
      )}
      {payment?.state === "refunded" && (
        <Text variant="strong">{t("moneyReturned", { amount })}</Text>
      )}
      {payment?.state === "processing" && <Text variant="strong">{t("stillProcessing")}</Text>}
      {creditsCents > 0 && (
        <Text variant="strong">
          {t("creditsReturned", { amount: format.money(creditsCents, currency) })}
        </Text>
      )}
    </>
  );
}

function DeliveryCard({ delivery }: { delivery: NonNullable<Order["delivery"]> }) {
  const t = useTexts(orderTexts);
  const { language } = useWording();
  const { shareSheet } = useDevice();
  const { carrier, trackingCode } = delivery;
  return (
    <Card isFlush>
      {carrier && trackingCode ? (
        <ListRow
          icon={Truck}
          title={trackingCode}
          detail={t("trackWith", { carrier })}
          trailing={
            <IconButton
              icon={Share}
              label={t("shareTracking")}
              onPress={() => shareSheet.shareText(trackingCode)}
            />
          }
        />
      ) : null}
      <ListRow icon={MapPin} title={delivery.recipient} detail={addressLines(delivery, language)} />
    </Card>
  );
}
