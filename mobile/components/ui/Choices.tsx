import type { PressableProps } from "react-native";
import { makeStyles, space, TOUCH } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Inline } from "./Inline";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
}

export function Chip({
  label,
  selected,
  icon,
  ...props
}: Omit<PressableProps, "style"> & { label: string; selected?: boolean; icon?: IconName }) {
  const styles = useStyles();
  const color = selected ? "onSelected" : "text";
  return (
    <Touchable style={[styles.chip, selected && styles.selected]} {...props}>
      <Text variant={selected ? "smallStrong" : "small"} color={color}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color={color} />}
    </Touchable>
  );
}

interface ChipsProps<Value> {
  /** The group's name for a screen reader. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>) {
  return (
    <Inline role="radiogroup" aria-label={label} wrap gap={6}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.checkbox}>
      <Icon name={checked ? "checkbox-sharp" : "square-outline"} size={26} color={checked ? "selected" : "muted"} />
      <Text grow>{label}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  checkbox: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: TOUCH },
}));
