import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {Field} from './Field';
import {TextBox, type TextBoxProps} from './TextBox';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextBoxProps,
  'value' | 'onChangeText' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  hint?: string;
}

/** A labelled text box bound to one value of a form. Its children, such as suggestions, go under the box. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  children,
  ...box
}: Props<Values, Output>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <Field label={box.label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
        {...box}
      />
      {children}
    </Field>
  );
}
