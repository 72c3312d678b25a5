import { expect, it } from "vitest";
import { findUnshippable } from "./unshippable";

it.each([
  "dev/preview/switches.ts",
  "dev/server/demo.json",
  "bench/main.ts",
  "acceptance/warehouse.ts",
  "testing/setup.ts",
  "server/testing/database.ts",
  "src/device/camera.test.tsx",
])("finds %s in a bundle", source => {
  expect(findUnshippable(["index.tsx", source])).toEqual([source]);
});

it.each([
  "src/device/phone.ts",
  "server/src/main.ts",
  "src/lib/latest.ts",
  "node_modules/a-library/dev/warnings.js",
  "server/node_modules/a-library/testing/index.js",
])("lets %s ship", source => {
  expect(findUnshippable([source])).toEqual([]);
});
