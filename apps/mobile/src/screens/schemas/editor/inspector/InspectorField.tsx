import { createContext, use, useEffect, useEffectEvent, useState } from 'react';

import { AutosaveTextField } from '../../../../components/form/AutosaveTextField';
import { showToast } from '../../../../components/overlay/Toast';
import type { TextFieldProps } from '../../../../components/form/TextField';
import type { FieldResult } from '../../../../domain/schema/networkFields';

/** Receives 1 when a field's text becomes invalid, and -1 when that ends. A sheet then asks before it closes. */
export const InvalidFieldContext = createContext<((countDelta: number) => void) | undefined>(undefined);

interface InspectorFieldProps extends Omit<TextFieldProps, 'onChangeText' | 'onBlur' | 'error'> {
  parseText: (text: string) => FieldResult;
  onSave: (value: string) => void;
}

/** Saves valid text when the edit ends. Invalid text stays in the field with its error, and is not saved. */
export function InspectorField({ parseText, onSave, ...props }: InspectorFieldProps) {
  const adjustInvalidCount = use(InvalidFieldContext);
  const [draft, setDraft] = useState<{ storedValue: string; error?: string; isErrorVisible?: boolean }>();
  // An undo replaces the text, and with it the error.
  const error = draft?.storedValue === props.value ? draft.error : undefined;
  const isInvalid = error !== undefined;

  useEffect(() => {
    if (!isInvalid || !adjustInvalidCount) return;
    adjustInvalidCount(1);
    return () => adjustInvalidCount(-1);
  }, [isInvalid, adjustInvalidCount]);

  const reportUnsavedText = useEffectEvent(() => {
    if (error && !adjustInvalidCount) showToast(`${props.label} was not changed. ${error}`);
  });
  useEffect(() => () => reportUnsavedText(), []);

  return (
    <AutosaveTextField
      returnKeyType="done"
      {...props}
      error={draft?.isErrorVisible ? error : undefined}
      onChange={({ nativeEvent }) =>
        setDraft({
          storedValue: props.value,
          error: parseText(nativeEvent.text).error,
          isErrorVisible: isInvalid && draft?.isErrorVisible,
        })
      }
      onCommit={(text) => {
        const result = parseText(text);
        setDraft({ storedValue: props.value, error: result.error, isErrorVisible: true });
        if (result.error === undefined) onSave(result.value);
      }}
    />
  );
}
