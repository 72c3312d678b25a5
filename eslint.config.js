const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescript = require("typescript-eslint");

const tests = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**", "bench/app/**"];

const lowerLayers = ["store", "outbox", "api", "lib", "device"].map(name => `./src/${name}`);
const shipped = ["./index.tsx", "./app", "./src", "./domain", "./server/src"];

// Imports run one way: app -> components -> hooks -> store, outbox, api -> domain <- server.
const zones = [
  { target: shipped, from: ["./dev", "./testing", "./server/testing", "./bench"] },
  { target: "./src", from: ["./app", "./server"] },
  { target: "./app", from: ["./server", "./src/store", "./src/outbox", "./src/api"] },
  { target: ["./src/hooks", "./src/theme", ...lowerLayers], from: "./src/components" },
  { target: lowerLayers, from: "./src/hooks" },
  { target: "./server", from: ["./app", "./src"] },
  { target: "./domain", from: ["./app", "./src", "./server"] },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "test-results/", "**/expo-env.d.ts"]),
  expo,
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: { allowDefaultProject: ["vitest.config.mts"] } },
    },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": ["error", { zones }],
      "no-nested-ternary": "error",
    },
  },
  {
    // Tests carry no types, and may use the stand-ins.
    files: tests,
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "off",
      "import/no-restricted-paths": "off",
    },
  },
]);
