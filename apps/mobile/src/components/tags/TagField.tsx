import { useState } from 'react';

import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../form/TextField';
import { TagPicker, type TagPickerProps } from './TagPicker';

interface TagFieldProps extends TextFieldProps, Pick<TagPickerProps, 'acceptedKinds'> {
  /** Called after `onChangeText` when the path came from the picker. */
  onPick?: TagPickerProps['onSelect'];
}

/** A text field for a tag path, with a button that opens the picker. */
export function TagField({ acceptedKinds, onPick, ...props }: TagFieldProps) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <TextField
        isWrapping
        {...props}
        accessory={<IconButton icon="search" label="Choose a tag" onPress={() => setIsPicking(true)} />}
      />
      {isPicking && (
        <TagPicker
          acceptedKinds={acceptedKinds}
          onClose={() => setIsPicking(false)}
          onSelect={(path, type) => {
            props.onChangeText(path);
            onPick?.(path, type);
          }}
        />
      )}
    </>
  );
}
