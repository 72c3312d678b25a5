const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescript = require("typescript-eslint");

const tests = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**", "bench/app/**"];

const shipped = ["./index.tsx", "./app", "./src", "./domain", "./server/src"];

// From the top floor down. A folder imports only from the floors below its own.
const appFloors = [
  ["components"],
  ["hooks"],
  ["views"],
  ["store"],
  ["outbox"],
  ["api"],
  ["storage", "device"],
  ["lib", "theme"],
];

// Every other folder of the server is a feature, and lies above these.
const serverFloors = [["custody"], ["directory"], ["http"], ["db", "mail"], ["lib"]];
const serverTop = ["main", "build-app", "routes"].map(name => `./server/src/${name}.ts`);

function floorZones(root, floors) {
  return floors.flatMap((floor, level) =>
    floor.map(folder => ({
      target: `${root}/${folder}`,
      from: root,
      except: [folder, ...floors.slice(level + 1).flat()].map(allowed => `./${allowed}`),
      message: `${folder} may import only from the floors below it.`,
    })),
  );
}

const zones = [
  ...floorZones("./src", appFloors),
  ...floorZones("./server/src", serverFloors),
  { target: "./server/src/*/**", from: serverTop },
  { target: shipped, from: ["./dev", "./testing", "./server/testing", "./bench"] },
  { target: "./src", from: ["./app", "./server"] },
  { target: "./app", from: "./src", except: ["./components", "./hooks"] },
  { target: "./app", from: "./server" },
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
    // These run without a screen, in the background task or as pure functions.
    files: ["src/{views,store,outbox,api,storage,lib}/**"],
    ignores: tests,
    rules: { "no-restricted-imports": ["error", "react", "expo-router"] },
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
