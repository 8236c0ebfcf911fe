import { formatDate, localDate } from "@tax-receipts/core";
import { useColorScheme } from "react-native";
import { space, typography, useColors } from "@/lib/theme";
import type { DateInputProps } from "./DateInput";
import { Inline } from "./Inline";
import { Text } from "./Text";

/** The browser orders day and month by its own language, so the date is also spelled out. */
export function DateInput({ label, value, onChange }: DateInputProps) {
  const colors = useColors();
  const style = {
    flex: 1,
    height: 46,
    padding: `0 ${space.md}px`,
    border: `1px solid ${colors.outline}`,
    borderRadius: 0,
    font: `16px ${typography.body.fontFamily}`,
    color: colors.text,
    background: colors.card,
    colorScheme: useColorScheme() ?? "light",
  };
  return (
    <Inline gap={space.md}>
      <input
        type="date"
        aria-label={label}
        max={localDate()}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={style}
      />
      {!!value && <Text color="muted">{formatDate(value)}</Text>}
    </Inline>
  );
}
