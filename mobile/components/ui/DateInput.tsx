import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type CalendarDate, formatDate, localDate } from "@tax-receipts/core";
import { useState } from "react";
import { Platform } from "react-native";
import { t } from "@/lib/i18n";
import { useColors } from "@/lib/theme";
import { useFieldStyles } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface DateInputProps {
  label: string;
  /** Empty when there is none. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** A date up to today, from the system's calendar: a dialog on Android, and opened in place on iOS. */
export function DateInput({ label, value, onChange }: DateInputProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDate(value) : t("common.pickDate");
  const calendar = {
    value: new Date(`${value || localDate()}T00:00`),
    maximumDate: new Date(),
    onValueChange: (_event: unknown, date: Date) => onChange(localDate(date)),
  };

  function press() {
    // Drawn as a component, Android's dialog would start over each time the form is drawn again.
    if (Platform.OS === "android") return DateTimePickerAndroid.open(calendar);
    // iOS opens with today chosen, and reports no tap on the chosen day.
    if (!open && !value) onChange(localDate());
    setOpen(!open);
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${shown}`} onPress={press} style={[styles.box, styles.opener]}>
        <Text color={value ? "text" : "muted"} grow>
          {shown}
        </Text>
        <Icon name="calendar-outline" size={20} color="muted" />
      </Touchable>
      {open && <DateTimePicker {...calendar} display="inline" accentColor={colors.link} />}
    </>
  );
}
