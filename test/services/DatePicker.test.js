import DateTimePicker from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";

import DatePicker from "@/services/DatePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

const getPickerProps = () => DateTimePicker.mock.lastCall[0];

test("passes dates as the same calendar days in the phone's time zone", () => {
  render(<DatePicker value="2027-03-05" minDate="2027-03-01" maxDate="2027-03-31" />);

  expect(getPickerProps()).toMatchObject({
    value: new Date(2027, 2, 5),
    minimumDate: new Date(2027, 2, 1),
    maximumDate: new Date(2027, 2, 31),
  });
});

test("returns the picked day as an ISO date and closes", () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DatePicker value="2027-03-05" {...handlers} />);

  getPickerProps().onChange({ type: "set" }, new Date(2027, 2, 9, 0, 5));

  expect(handlers.onChange).toHaveBeenCalledWith("2027-03-09");
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test("closes without a change when dismissed", () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DatePicker value="2027-03-05" {...handlers} />);

  getPickerProps().onChange({ type: "dismissed" }, new Date(2027, 2, 5));

  expect(handlers.onChange).not.toHaveBeenCalled();
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test("keeps its handler when the form renders again, so Android's dialog is not reset", () => {
  const { rerender } = render(<DatePicker value="2027-03-05" onChange={jest.fn()} />);
  const firstHandler = getPickerProps().onChange;

  rerender(<DatePicker value="2027-03-05" onChange={jest.fn()} />);

  expect(getPickerProps().onChange).toBe(firstHandler);
});
