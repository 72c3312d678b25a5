import { render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { CardList } from "./CardList";
import { ListCell } from "./ListCell";

function listOf(items) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <CardList sections={[{ items }]} keyOf={String} renderRow={item => <Text>{item}</Text>} />
    </SafeAreaInsetsContext>
  );
}

it("survives a row's layout that is reported after the row has gone", () => {
  render(listOf(["one", "two", "three"]));
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1).findByType(View).props;

  screen.rerender(listOf(["one"]));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 62 } } })).not.toThrow();
});
