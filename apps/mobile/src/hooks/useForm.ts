import { useState } from 'react';
import type { z } from 'zod';

type TextFieldName<Values> = {
  [Name in keyof Values]: string extends Values[Name] ? Name : never;
}[keyof Values];

/** Holds a form's typed values and validates them with `schema`. Errors appear after the first submit. */
export function useForm<Values extends object, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
) {
  const [firstValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = schema.safeParse(values);

  const setValue = <Name extends keyof Values>(name: Name, value: Values[Name]) =>
    setValues((currentValues) => ({ ...currentValues, [name]: value }));
  const getError = (name: keyof Values) =>
    hasSubmitted ? result.error?.issues.find((issue) => issue.path[0] === name)?.message : undefined;

  return {
    values,
    setValue,
    getError,
    isDirty: (Object.keys(values) as (keyof Values)[]).some((name) => values[name] !== firstValues[name]),
    /** Returns the props of a TextField for `name`. */
    bindField: (name: TextFieldName<Values>) => ({
      value: values[name] as string,
      onChangeText: (text: string) => setValue(name, text as Values[typeof name]),
      error: getError(name),
    }),
    submitForm: (onValid: (output: Output) => void) => {
      setHasSubmitted(true);
      if (result.success) onValid(result.data);
    },
  };
}
