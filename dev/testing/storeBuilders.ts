import { randomUUID } from "node:crypto";
import type { ProductDraft, SavedAddress } from "@stomp/contract/store/schemas";

export function buildProduct(stock: number): ProductDraft {
  return {
    id: randomUUID(),
    name: "Jacket",
    description: "",
    priceCents: 5000,
    isListed: true,
    photoIds: [],
    variants: [{ id: randomUUID(), size: "M", stock, seenStock: stock }],
  };
}

export function buildAddress(): SavedAddress {
  return {
    id: randomUUID(),
    recipient: "riverloop",
    line1: "Mill Street 12",
    line2: "",
    city: "Lisbon",
    postcode: "1100-001",
    country: "PT",
  };
}
