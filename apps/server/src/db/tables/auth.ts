export type AuthTables = {
  emailCode: { emailHash: string; codeHash: string; attemptCount: number; expiresAtMs: number };
  session: {
    id: string;
    userId: string;
    refreshTokenHash: string;
    createdAtMs: number;
    usedAtMs: number;
  };
};
