import { act, render, screen } from "@testing-library/react-native";
import { Keyboard, Platform } from "react-native";
import { z } from "zod";
import { A, B } from "../../../testing/inputs";
import { hideKeyboard, showKeyboard } from "../../../testing/keyboard";
import { createPhone } from "../../../testing/phone";
import { nativeField } from "../../../testing/text-input";
import { press as pressControl } from "../../../testing/user";
import { ServicesContext } from "../../hooks/useServices";
import { cancelQuestion, questions, showQuestion } from "../../store/question";
import { createServices } from "../../store/services";
import { SerialField } from "./SerialField";

jest.mock("react-native/Libraries/Components/TextInput/TextInput", () =>
  jest.requireActual("../../../testing/text-input"),
);
jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("expo-font", () => ({ isLoaded: () => true }));
jest.mock("react-native-reanimated", () => ({ useReducedMotion: () => false }));
jest.spyOn(Keyboard, "dismiss").mockImplementation(nativeField.blur);

let phone;
let entries;

/** All of these keys arrive before React renders again, as a fast scanner's do. */
const press = keys => act(() => nativeField.press(keys));
const moveFocusAway = () => act(() => nativeField.blur());
const wait = () => act(() => jest.advanceTimersByTimeAsync(100));
const openQuestion = extras =>
  act(() => void showQuestion({ title: "Add all?", choices: [], ...extras }));

async function tap(label) {
  pressControl(screen.getByLabelText(label));
  await wait();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, "OS", "android");
  nativeField.reset();
  cancelQuestion();
  phone = createPhone();
  entries = [];

  render(
    <ServicesContext value={createServices(phone.device)}>
      <SerialField onEntry={text => entries.push(text)} />
    </ServicesContext>,
  );
  await wait();
});

afterEach(() => jest.useRealTimers());

it("takes the focus without showing a keyboard", () => {
  expect(nativeField).toMatchObject({ hasFocus: true, showsKeyboard: false });
});

it("takes the focus back from a chip or a button", () => {
  moveFocusAway();

  expect(nativeField.hasFocus).toBe(true);
});

it("is empty after a scan that came faster than a render", () => {
  press(`${A}\n`);

  expect(nativeField.text).toBe("");
});

it("keeps the first keys of a scan that began before the field was cleared", () => {
  press(`${A}\n${B.slice(0, 3)}`);
  press(`${B.slice(3)}\n`);

  expect(entries).toEqual([A, B]);
});

describe("a scanner that ends with Tab", () => {
  it("makes an entry of each scan when the Tab moves the focus", () => {
    for (const serial of [A, B]) {
      press(serial);
      moveFocusAway();
    }

    expect(entries).toEqual([A, B]);
  });

  it("makes an entry of each scan when the Tab arrives as text", () => {
    press(`${A}\t${B}\t`);

    expect(entries).toEqual([A, B]);
  });

  it("makes one entry when an Enter follows", () => {
    press(`${A}\t\n`);

    expect(entries).toEqual([A]);
  });
});

describe("while a question is open", () => {
  it("refuses a scan aloud and in words", () => {
    openQuestion();

    press(`${A}\n`);

    expect([entries, phone.sounds]).toEqual([[], ["invalid"]]);
    expect(questions.getState().open.warning).toMatch("That scan was not added.");
  });

  it("takes the refused serial when it is scanned again after the answer", () => {
    openQuestion();
    press(`${A}\n`);
    act(cancelQuestion);

    press(`${A}\n`);

    expect(entries).toEqual([A]);
  });

  it("lends the focus to the question's own field until it is answered", async () => {
    openQuestion({ field: { label: "Reason", schema: z.string() } });

    moveFocusAway();
    await wait();
    expect(nativeField.hasFocus).toBe(false);

    act(cancelQuestion);
    await wait();
    expect(nativeField.hasFocus).toBe(true);
  });
});

describe("the keyboard", () => {
  beforeEach(async () => {
    await tap("Show keyboard");
    showKeyboard();
  });

  it("opens from a button, which TalkBack can press", () => {
    expect(nativeField.showsKeyboard).toBe(true);
  });

  it("closes without entering a serial that is half typed", async () => {
    press("VR2K000");

    await tap("Hide keyboard");

    expect(entries).toEqual([]);
    expect(nativeField).toMatchObject({ text: "VR2K000", hasFocus: true, showsKeyboard: false });
  });

  it("enters nothing when an iPhone takes the focus from a half-typed serial", () => {
    jest.replaceProperty(Platform, "OS", "ios");
    press("VR2K000");

    moveFocusAway();

    expect(entries).toEqual([]);
  });

  it("can be opened again after Android's back button closed it", () => {
    hideKeyboard();

    expect(screen.getByLabelText("Show keyboard")).toBeOnTheScreen();
  });
});
