import type { ApiClient } from "@stomp/contract";
import { unpackCell } from "@stomp/contract/territory/packedCell";

/** What an athlete sees of the map, with its cells unpacked. */
export async function readMap({ api }: { api: ApiClient }, bbox: string) {
  const view = await api.territory.listCells({ bbox });
  return { ...view, cells: view.cells.map(unpackCell) };
}
