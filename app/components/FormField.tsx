import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Input extends FieldValues, Output> extends FieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  /** Shown when the form's schema refuses the value. */
  invalidText?: string;
}

export function FormField<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactElement {
  const { control, name, invalidText, error, onChangeText, ...field } = props;
  const { field: state, fieldState } = useController({ control, name });
  return (
    <Field
      value={state.value}
      error={fieldState.invalid ? invalidText : error}
      onChangeText={(text) => {
        state.onChange(text);
        onChangeText?.(text);
      }}
      {...field}
    />
  );
}
