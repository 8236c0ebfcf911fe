// Controls whose value and error belong to a react-hook-form form, as `FormField`'s text does.
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { Checkbox, Chips, type Option } from "./Choices";
import { DateInput } from "./DateInput";
import { Labelled } from "./Field";

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
}

export function FormDate<Values extends FieldValues, Parsed>({ label, ...props }: Props<Values, Parsed>) {
  const { field, fieldState } = useController(props);
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <DateInput label={label} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

export function FormCheckbox<Values extends FieldValues, Parsed>({ label, ...props }: Props<Values, Parsed>) {
  const { field } = useController(props);
  return <Checkbox label={label} checked={field.value} onChange={field.onChange} />;
}

export function FormChips<Values extends FieldValues, Parsed>({
  label,
  hint,
  options,
  ...props
}: Props<Values, Parsed> & { hint?: string; options: Option<unknown>[] }) {
  const { field, fieldState } = useController(props);
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Chips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}
