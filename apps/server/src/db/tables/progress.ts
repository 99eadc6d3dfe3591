import type { Skin } from "@stomp/rules/progress/skins";
import type { ExportRules } from "../exportRule";

export type ProgressTables = {
  /** What queries join. The whole of it is the `progress` record. */
  progress: { userId: string; xp: number; skin: Skin };
};

export const progressExports: ExportRules<ProgressTables> = {
  progress: { ownedBy: ["userId"] },
};
