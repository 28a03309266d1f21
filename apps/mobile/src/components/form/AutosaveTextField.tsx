import { useEffect, useEffectEvent, useRef } from 'react';
import { Subject } from 'rxjs';

import { TextField, type TextFieldProps } from './TextField';

interface AutosaveTextFieldProps extends Omit<TextFieldProps, 'onChangeText' | 'onBlur'> {
  /** Called once per finished edit: on blur, on unmount, or through `commitTextDrafts`. */
  onCommit: (text: string) => void;
}

const commitRequests = new Subject<void>();

/** Synchronously commits the typed text of every AutosaveTextField. A native blur event is asynchronous. */
export function commitTextDrafts(): void {
  commitRequests.next();
}

/** A field without a Save button. Give it a `key` per edited record. */
export function AutosaveTextField({ onCommit, ...props }: AutosaveTextFieldProps) {
  const draftRef = useRef<string>(undefined);
  const commitDraft = () => {
    const draft = draftRef.current;
    draftRef.current = undefined;
    if (draft !== undefined && draft !== props.value) onCommit(draft);
  };
  const commitDraftFromEffect = useEffectEvent(commitDraft);
  useEffect(() => {
    const subscription = commitRequests.subscribe(() => commitDraftFromEffect());
    return () => {
      subscription.unsubscribe();
      commitDraftFromEffect();
    };
  }, []);
  return (
    <TextField
      {...props}
      onBlur={commitDraft}
      // A touch that reaches the root view commits the draft. Moving the caret must not.
      onTouchStart={(event) => event.stopPropagation()}
      onChangeText={(text) => {
        draftRef.current = text;
      }}
    />
  );
}
