import type { ReactNode, Ref } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { TextInput, type TextInputProps, View } from "react-native";
import { makeStyles, space, typography, useColors } from "@/lib/theme";
import { Text } from "./Text";

export interface Labelling {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above any control, and its hint or error below. */
export function Labelled({ label, hint, error, children }: Labelling & { children: ReactNode }) {
  return (
    <View style={{ gap: 6 }}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      {!!(error ?? hint) && (
        <Text variant="small" color={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

type Props = Labelling & TextInputProps & { ref?: Ref<TextInput> };

export function Field({ label, hint, error, style, ...props }: Props) {
  const styles = useFieldStyles();
  const colors = useColors();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[styles.box, styles.input, !!error && styles.invalid, style]}
        {...props}
      />
    </Labelled>
  );
}

type FormProps<Values extends FieldValues, Parsed> = Props & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

/** A `Field` whose text and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({ control, name, ...props }: FormProps<Values, Parsed>) {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Safari zooms in on an input under 16 points.
  input: { fontFamily: typography.body.fontFamily, fontSize: 16, color: colors.text },
  invalid: { borderColor: colors.dangerStripe },
  opener: { flexDirection: "row", alignItems: "center", gap: space.sm },
}));
