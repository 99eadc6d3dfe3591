import type { Line } from "@stomp/contract/store/schemas";
import { useFormat } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { ProductPhoto } from "./ProductPhoto";

export function LinesCard({ lines, currency }: { lines: Line[]; currency: string }) {
  const format = useFormat();
  return (
    <Card isFlush>
      {lines.map((line) => (
        <ListRow
          key={line.variantId}
          leading={<ProductPhoto id={line.photoId} />}
          title={titleOf(line)}
          detail={`${line.quantity} × ${format.money(line.priceCents, currency)}`}
        />
      ))}
    </Card>
  );
}

export function titleOf({ name, size }: Line): string {
  return size ? `${name} · ${size}` : name;
}
