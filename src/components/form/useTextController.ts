import { useRef } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type ValidateResult,
} from 'react-hook-form';

/** `useController` for a field that can show text that is not in its value. Pass it `onFaulty`. */
export function useTextController<Values extends FieldValues, Name extends FieldPath<Values>>(
  control: Control<Values>,
  name: Name,
  validate: (input: {
    isTextInvalid: boolean;
    value: FieldPathValue<Values, Name>;
    values: Values;
  }) => ValidateResult,
) {
  const isTextInvalid = useRef(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value, values) =>
        validate({ isTextInvalid: isTextInvalid.current, value, values }),
    },
  });

  function onFaulty(isInvalid: boolean) {
    isTextInvalid.current = isInvalid;
  }

  return { field, error: fieldState.error?.message, onFaulty };
}
