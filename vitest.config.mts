import { defineConfig } from "vitest/config";

const SERVER_TESTS = "apps/server/**/*.test.ts";
const MINUTE_MS = 60_000;

function project(name: string, include: string[], timeoutMs: number, env = {}) {
  // Every test makes its own server and database, so files can share the loaded modules.
  return {
    test: { name, include, env, isolate: false, testTimeout: timeoutMs, hookTimeout: timeoutMs },
  };
}

export default defineConfig({
  test: {
    projects: [
      project("unit", ["packages/**/*.test.ts", "dev/**/*.test.ts", SERVER_TESTS], 2 * MINUTE_MS),
      project("postgres", [SERVER_TESTS], 2 * MINUTE_MS, { TEST_ENGINE: "postgres" }),
      project("browser", ["test/browser/*.test.ts"], 10 * MINUTE_MS),
      project("native", ["test/native/*.test.ts"], 15 * MINUTE_MS),
    ],
  },
});
