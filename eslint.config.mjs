import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

// The types promise these, and Jest and the preview have them, so only a phone would show the lack.
const message = "Hermes and React Native do not provide this.";
const MISSING_GLOBALS = ["Buffer", "crypto", "document", "localStorage", "navigator", "process"];
const MISSING_INTL = [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];
const MISSING_METHODS = ["formatRange", "formatToParts", "throwIfAborted"];

const onlyWhatPhonesHave = {
  files: [
    "apps/phone/src/**/*.{ts,tsx}",
    "packages/{contract,rules}/src/**/*.ts",
    "packages/files/src/writeGpx.ts",
  ],
  ignores: ["**/*.test.*", "**/testing/**"],
  rules: {
    "no-restricted-globals": ["error", ...MISSING_GLOBALS.map((name) => ({ name, message }))],
    "no-restricted-properties": [
      "error",
      ...MISSING_INTL.map((property) => ({ object: "Intl", property, message })),
      ...MISSING_METHODS.map((property) => ({ property, message })),
    ],
    "no-restricted-syntax": [
      "error",
      {
        selector: "NewExpression[callee.name='TextDecoder'][arguments.length>0]",
        message: "Expo's TextDecoder knows only UTF-8.",
      },
    ],
  },
};

export default defineConfig(
  globalIgnores(["**/.expo/", "apps/phone/ios/", "apps/phone/android/", "dev/data/"]),
  typescript.configs.recommended,
  {
    plugins: { "react-hooks": reactHooks },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  onlyWhatPhonesHave,
  { files: ["**/*.cjs"], rules: { "@typescript-eslint/no-require-imports": "off" } },
);
