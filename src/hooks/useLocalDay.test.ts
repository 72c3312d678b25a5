import { act, renderHook } from "@testing-library/react-native";
import { useDayWatch } from "./useLocalDay";

afterEach(() => jest.useRealTimers());

it("rolls over at local midnight", () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 59) });
  const { result } = renderHook(useDayWatch);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toEqual(new Date(2027, 0, 8));
});
