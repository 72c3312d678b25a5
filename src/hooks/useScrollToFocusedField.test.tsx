import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { showKeyboard } from "../../testing/keyboard";
import { CardList } from "../components/ui/CardList";
import { Body } from "../components/ui/Screen";

const scrollView = () => screen.UNSAFE_getByType(ScrollView);
const scrolledTo = () => ScrollView.prototype.scrollTo.mock.calls.map(([{ y }]) => y);
const placedAt = (top, height) => ({ measureInWindow: report => report(0, top, 390, height) });

/** Above the keyboard, the view reaches from 100 to 400 in the window. */
function focusFieldAt(top, height = 48) {
  fireEvent(scrollView(), "focus", {
    target: placedAt(top, height),
    currentTarget: placedAt(100, 300),
  });
}

describe.each([
  ["Body", () => <Body />],
  ["CardList", () => <CardList sections={[]} />],
])("%s", (_, Scroller) => {
  beforeEach(() => {
    jest.useFakeTimers();
    render(
      <SafeAreaInsetsContext value={{ bottom: 0 }}>
        <Scroller />
      </SafeAreaInsetsContext>,
    );
    jest.clearAllMocks();
  });

  afterEach(() => jest.useRealTimers());

  it("scrolls a low field into view when the keyboard comes up", () => {
    focusFieldAt(600);

    showKeyboard();

    expect(scrolledTo()).toEqual([280]);
  });

  it("scrolls on from where it is when the focus moves to a lower field", () => {
    showKeyboard();
    fireEvent.scroll(scrollView(), { nativeEvent: { contentOffset: { x: 0, y: 200 } } });

    focusFieldAt(380);

    expect(scrolledTo()).toEqual([260]);
  });

  it("keeps the top of a field that is taller than the view", () => {
    focusFieldAt(300, 500);

    showKeyboard();

    expect(scrolledTo()).toEqual([168]);
  });

  it("stays still for a field that is in view", () => {
    focusFieldAt(200);

    showKeyboard();

    expect(scrolledTo()).toEqual([]);
  });

  it("stays still once the focus has left it", () => {
    focusFieldAt(600);
    fireEvent(scrollView(), "blur");

    showKeyboard();

    expect(scrolledTo()).toEqual([]);
  });
});
