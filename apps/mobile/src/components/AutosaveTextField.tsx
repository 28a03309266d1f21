import { useEffect, useEffectEvent, useRef } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { TextField, type TextFieldProps } from './TextField';

interface AutosaveTextFieldProps extends Omit<TextFieldProps, 'onChangeText' | 'onBlur'> {
  /** Called once per finished edit: on blur, on unmount, or when the app leaves the foreground. */
  onCommit: (text: string) => void;
}

/** A field without a Save button. Give it a `key` per edited record. */
export function AutosaveTextField({ onCommit, ...props }: AutosaveTextFieldProps) {
  const { lifecycle } = useRuntime();
  const draftRef = useRef<string>(undefined);
  const commitDraft = () => {
    const draft = draftRef.current;
    draftRef.current = undefined;
    if (draft !== undefined && draft !== props.value) onCommit(draft);
  };
  const commitDraftFromEffect = useEffectEvent(commitDraft);
  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(() => commitDraftFromEffect());
    return () => {
      unsubscribe();
      commitDraftFromEffect();
    };
  }, [lifecycle]);
  return (
    <TextField
      {...props}
      onBlur={commitDraft}
      onChangeText={(text) => {
        draftRef.current = text;
      }}
    />
  );
}
