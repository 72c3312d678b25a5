// What a person does with the app, and what they see.
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

/** Lets what a touch has started, such as a write to disk, finish and be drawn. */
export function moment(ms = 10) {
  return new Promise(resolve => setTimeout(resolve, ms));
}

function textOf(element) {
  return typeof element === "string" ? element : element.children.map(textOf).join("");
}

/** Waits until the check passes. If it never does, the error says what was on screen. */
export function eventually(check) {
  return waitFor(check, {
    interval: 20,
    onTimeout(error) {
      error.message += `\n\nOn screen: ${screen.queryAllByText(/\w/).map(textOf).join(" | ")}`;
      return error;
    },
  });
}

function found(elements, what) {
  if (elements.length === 0) throw new Error(`Can't find ${what}.`);
  return elements.at(-1);
}

/** What shows this text. A line of details counts as one text, though it is drawn in pieces. */
export function showing(text: string | RegExp) {
  const texts = screen.queryAllByText(text);
  if (texts.length > 0 || !String(text).includes("·")) return texts;

  return screen.queryAllByTestId("details").filter(details => {
    const line = textOf(details).replaceAll("·", " · ");
    return typeof text === "string" ? line === text : text.test(line);
  });
}

export function see(text: string | RegExp) {
  return eventually(() => found(showing(text), text));
}

export function seeNo(text: string | RegExp) {
  return eventually(() => expect(showing(text).length).toBe(0));
}

/** The control with this name. Of several, the lowest on the screen. */
export function button(name: string | RegExp) {
  return found(screen.queryAllByRole(/^(button|tab|radio|checkbox)$/, { name }), name);
}

let lastTapAt = 0;

/** Every tap lands on one spot, so a short `afterMs` makes it the second half of a double tap. */
export function press(control, afterMs = 1_000) {
  lastTapAt += afterMs;
  fireEvent.press(control, { timeStamp: lastTapAt, nativeEvent: { pageX: 0, pageY: 0 } });
}

export async function tap(name: string | RegExp, { afterMs = 1_000 } = {}) {
  await eventually(() => {
    const candidate = button(name);
    const { disabled, busy } = candidate.props.accessibilityState;

    if (disabled || busy) throw new Error(`${name} is off.`);
    press(candidate, afterMs);
  });

  await moment();
}

export async function type(label: string | RegExp, text: string) {
  const field = await eventually(() => found(screen.queryAllByLabelText(label), label));

  fireEvent.changeText(field, text);
  await moment();
  return field;
}

export async function enterSerial(text: string) {
  fireEvent(await type("Type a serial", text), "submitEditing", { nativeEvent: { text } });
  await moment();
}

/** One camera frame with this label in it. */
export function showLabel(phone, text: string, mayMisread = false) {
  phone.cameras.forEach(camera => camera.onBarcode({ text, mayMisread }));
}

export async function scan(phone, ...labels: string[]) {
  await eventually(() => expect(phone.cameras.size).toBe(1));

  for (const label of labels) {
    showLabel(phone, label);
    await moment();
  }
}

/** The serials in the scanning list, from the top. */
export function scannedRows() {
  const buttons = screen.queryAllByLabelText(/^Remove [A-Z0-9-]{6,}$/);
  const topOf = element => element.props.style?.top ?? topOf(element.parent);

  // The list recycles its rows, so their order in the tree says nothing.
  buttons.sort((one, other) => topOf(one) - topOf(other));
  return buttons.map(each => each.props.accessibilityLabel.replace("Remove ", ""));
}

export async function pressAndroidBack() {
  DeviceEventEmitter.emit("hardwareBackPress");
  await moment();
}

export async function returnToApp() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;

  calls.forEach(([event, listener], index) => {
    if (event === "change" && results[index].value.remove.mock.calls.length === 0)
      listener("active");
  });
  await moment();
}

export async function signIn(company, person) {
  await type("Work e-mail", person.email);
  await tap("Send code");
  await see("Enter the code");
  await type("Six-digit code", await company.codeFor(person));
  await see("Today");
}

export async function signOut() {
  await tap("Profile");
  await tap("Sign out");
  await see("Sign out?");
  await tap("Sign out");
  await see("Sign in");
}
