import { createDoubleTapDetector } from "./double-tap";

const first = { x: 200, y: 800, at: 1_000 };

function repeatsAmong(...taps) {
  return taps.map(createDoubleTapDetector());
}

it("takes a quick second tap on nearly the same spot for a repeat", () => {
  expect(repeatsAmong(first, { x: 208, y: 795, at: 1_150 })).toEqual([false, true]);
});

it("lets a quick tap elsewhere through", () => {
  expect(repeatsAmong(first, { x: 200, y: 740, at: 1_150 })).toEqual([false, false]);
});

it("lets a later tap on the same spot through", () => {
  expect(repeatsAmong(first, { ...first, at: 1_500 })).toEqual([false, false]);
});

it("doesn't lock out someone who keeps tapping", () => {
  const taps = [first, { ...first, at: 1_300 }, { ...first, at: 1_600 }];

  expect(repeatsAmong(...taps)).toEqual([false, true, false]);
});
