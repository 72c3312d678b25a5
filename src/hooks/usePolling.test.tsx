import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { scriptedPhone, signInOn } from "../../testing/work";
import { usePolling } from "./usePolling";
import { SignedInContext } from "./useWorkspace";

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = scriptedPhone();
  const signedIn = (await signInOn(phone)).session.state.getState();

  renderHook(usePolling, {
    wrapper: ({ children }) => <SignedInContext value={signedIn}>{children}</SignedInContext>,
  });
});

afterEach(() => jest.useRealTimers());

it("asks the server again within 30 seconds", async () => {
  await jest.advanceTimersByTimeAsync(30_000);

  expect(phone.callsTo("/tasks")).toHaveLength(1);
});

it("asks nothing in the background", async () => {
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => onChange("background"));

  await jest.advanceTimersByTimeAsync(120_000);

  expect(phone.calls).toEqual([]);
});
