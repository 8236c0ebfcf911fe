import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

const noServer = { group: ["**/server/**", "@tax-receipts/server"], message: "Shared code belongs in core/." };
const noMobile = { group: ["**/mobile/**", "@tax-receipts/mobile"], message: "Shared code belongs in core/." };
const noAiSdk = { group: ["openai", "openai/*"], message: "Only services/ai/client.ts talks to the AI provider." };
const noIo = { group: ["node:*", "react*", "expo*"], message: "core/ does no I/O and runs on both sides." };
const noDatabase = { group: ["**/db/**", "drizzle-orm", "drizzle-orm/*"], message: "Routes call services." };
const noRoutes = { group: ["**/routes/**", "express"], message: "Services know nothing of HTTP." };

const noAiSdkLater = { selector: "ImportExpression[source.value=/^openai/]", message: noAiSdk.message };

// Node and Chromium have all of these, so no test here would fail. The list is from the source of Hermes 250829098.
const message = "Hermes, which runs the app on a phone, lacks this.";
const HERMES_LACKS = {
  Array: ["fromAsync"],
  Object: ["groupBy"],
  Map: ["groupBy"],
  RegExp: ["escape"],
  Uint8Array: ["fromBase64", "fromHex"],
  Intl: ["DisplayNames", "DurationFormat", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
};
const hermesRules = {
  "no-restricted-properties": [
    "error",
    ...["toSorted", "toBase64", "toHex", "formatRange"].map((property) => ({ property, message })),
    ...Object.entries(HERMES_LACKS).flatMap(([object, names]) =>
      names.map((property) => ({ object, property, message })),
    ),
  ],
  "no-restricted-globals": [
    "error",
    ...["Atomics", "FinalizationRegistry", "Iterator", "SharedArrayBuffer", "Temporal", "WebAssembly"].map((name) => ({
      name,
      message,
    })),
  ],
  "no-restricted-syntax": [
    "error",
    noAiSdkLater,
    { selector: "Literal[regex.flags=/v/]", message: `The v flag: ${message}` },
    {
      // As in `map.values().filter(...)`. `Object.values` gives an array.
      selector:
        "MemberExpression[property.name=/^(map|filter|flatMap|forEach|find|some|every|reduce|take|drop|toArray)$/] > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name=matchAll])",
      message: `An iterator's helper: ${message} Spread it into an array first.`,
    },
  ],
};
const noLater = (...folders) => ({
  group: folders.map((folder) => `../${folder}/*`),
  message: "Imports run one way: edits, analysis, documents, accounts.",
});

const restrict = (files, ...patterns) => ({ files, rules: { "no-restricted-imports": ["error", { patterns }] } });

export default tseslint.config(
  { ignores: ["**/dist/", "**/.expo/", "mobile/android/", "mobile/ios/"] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "no-restricted-syntax": ["error", noAiSdkLater],
    },
  },
  { files: ["mobile/**"], ...reactHooks.configs.flat.recommended },
  { files: ["core/src/**", "mobile/{app,components,lib}/**"], ignores: ["**/*.web.*"], rules: hermesRules },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  {
    // Jest's mocks and Expo's config plugins are CommonJS.
    files: ["mobile/__tests__/**", "mobile/plugins/**", "mobile/*.js"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  restrict(["core/src/**"], noServer, noMobile, noAiSdk, noIo),
  restrict(["mobile/{app,components,lib}/**"], noServer, noAiSdk),
  restrict(["server/src/**"], noMobile, noAiSdk),
  restrict(["server/src/routes/**"], noMobile, noAiSdk, noDatabase),
  restrict(["server/src/services/**"], noMobile, noAiSdk, noRoutes),
  restrict(["server/src/services/accounts/**"], noMobile, noAiSdk, noRoutes, noLater("documents", "analysis", "edits")),
  restrict(["server/src/services/documents/**"], noMobile, noAiSdk, noRoutes, noLater("analysis", "edits")),
  restrict(["server/src/services/analysis/**"], noMobile, noAiSdk, noRoutes, noLater("edits")),
  restrict(["server/src/services/ai/client.ts"], noMobile, noRoutes),
);
