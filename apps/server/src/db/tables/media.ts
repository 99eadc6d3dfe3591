import type { ExportRules } from "../exportRule";

export type MediaTables = {
  media: {
    id: string;
    userId: string;
    /** Names the files. The server chooses it, so that no upload can overwrite another's. */
    fileId: string;
    byteCount: number;
    createdAtMs: number;
    /** When the image was uploaded or last found to be in use. */
    usedAtMs: number;
  };
};

export const mediaExports: ExportRules<MediaTables> = {
  media: { ownedBy: ["userId"], omit: ["fileId"] },
};
