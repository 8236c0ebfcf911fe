import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { localDate } from "@tax-receipts/core";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateInput } from "@/components/ui/DateInput";

test("the phone's calendar opens on the stored day and gives back the day picked, in any time zone", async () => {
  const onChange = jest.fn();
  render(<DateInput label="Date" value="2026-06-30" onChange={onChange} />);
  fireEvent.press(await screen.findByRole("button", { name: "Date: 30 Jun 2026" }));

  const calendar = screen.UNSAFE_getByType(DateTimePicker);
  expect(calendar.props.value).toEqual(new Date(2026, 5, 30));
  fireEvent(calendar, "valueChange", {}, new Date(2026, 6, 1, 0, 5));
  expect(onChange).toHaveBeenCalledWith("2026-07-01");
});

test("on iOS, opening the calendar of an undated receipt takes the day that it shows as chosen", async () => {
  const onChange = jest.fn();
  render(<DateInput label="Date" value="" onChange={onChange} />);
  fireEvent.press(await screen.findByRole("button", { name: /^Date/ }));
  expect(onChange.mock.calls).toEqual([[localDate(screen.UNSAFE_getByType(DateTimePicker).props.value)]]);
});

test("Android's dialog opens once, however often the form is drawn again", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  const onChange = jest.fn();
  render(<DateInput label="Date" value="2026-06-30" onChange={onChange} />);
  fireEvent.press(await screen.findByRole("button", { name: "Date: 30 Jun 2026" }));
  screen.rerender(<DateInput label="Date" value="2026-06-30" onChange={(date) => onChange(date)} />);

  expect(open).toHaveBeenCalledTimes(1);
  open.mock.lastCall[0].onValueChange({}, new Date(2026, 6, 1));
  expect(onChange).toHaveBeenCalledWith("2026-07-01");
});
