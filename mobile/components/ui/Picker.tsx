import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/lib/theme";
import { Group } from "./Card";
import type { Option } from "./Choices";
import { Labelled, type Labelling, useFieldStyles } from "./Field";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PickerProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Shown above the options. */
  children?: ReactNode;
}

export function PickerSheet<Value>({ title, options, value, onPick, onClose, children }: PickerProps<Value>) {
  const pick = (picked: Value) => {
    onClose();
    onPick(picked);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Group>
        {options.map((option, index) => {
          const checked = option.value === value;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={checked}
              onPress={() => pick(option.value)}
              style={styles.option}
            >
              <Text variant={checked ? "strong" : "body"} grow>
                {option.label}
              </Text>
              {checked && <Icon name="checkmark" color="link" />}
            </Touchable>
          );
        })}
      </Group>
    </Sheet>
  );
}

interface SelectProps<Value> extends Labelling, Pick<PickerProps<Value>, "options" | "value"> {
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function Select<Value>({ options, value, onChange, placeholder, ...labelling }: SelectProps<Value>) {
  const field = useFieldStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  return (
    <Labelled {...labelling}>
      <Touchable
        aria-label={[labelling.label, shown].filter(Boolean).join(": ")}
        onPress={() => setOpen(true)}
        style={[field.box, field.opener, !!labelling.error && field.invalid]}
      >
        <Text color={chosen ? "text" : "muted"} grow>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      {open && (
        <PickerSheet
          title={labelling.label}
          options={options}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
});
