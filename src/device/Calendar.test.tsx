import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Calendar } from "./Calendar";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

it("gives the picked date, and opens and closes Android's dialog only once", () => {
  const props = { value: new Date(2027, 2, 1), onPick: jest.fn(), onClose: jest.fn() };
  const dialogs = Platform.OS === "android" ? 1 : 0;
  render(<Calendar {...props} />).rerender(<Calendar {...props} value={new Date(2027, 2, 1)} />);

  const picker = dialogs ? DateTimePickerAndroid.open : DateTimePicker;
  picker.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 22));

  expect(props.onPick).toHaveBeenCalledWith(new Date(2027, 2, 22));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(dialogs);
  expect(props.onClose).toHaveBeenCalledTimes(dialogs);
});
