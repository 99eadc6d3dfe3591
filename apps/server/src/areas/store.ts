import { buyerHandlers } from "../features/store/handlers";
import { releaseUnpaidOrders } from "../features/store/jobs";
import { operatorHandlers } from "../features/store/operatorHandlers";
import { productPhotos } from "../features/store/productPhotos";
import type { Area } from "./area";

export const store = {
  handlers: { ...buyerHandlers, operator: operatorHandlers },
  jobs: [releaseUnpaidOrders],
  mediaUses: [productPhotos],
} satisfies Area;
