import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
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
