import { z } from 'zod';

import { nameSchema } from '../../domain/project/types';
import { useForm } from '../../hooks/useForm';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { presentOverlay } from './Portal';
import { Sheet } from './Sheet';

interface NamePromptOptions {
  title: string;
  confirmLabel: string;
  initialName?: string;
  placeholder?: string;
}

interface NameSheetProps extends NamePromptOptions {
  onClose: (name: string | undefined) => void;
}

const nameFormSchema = z.object({ name: nameSchema });

function NameSheet({ title, confirmLabel, initialName = '', placeholder, onClose }: NameSheetProps) {
  const form = useForm(nameFormSchema, { name: initialName });
  const submitName = () => form.submitForm(({ name }) => onClose(name));
  return (
    <Sheet
      title={title}
      isDirty={form.isDirty}
      onClose={() => onClose(undefined)}
      footer={<Button variant="primary" label={confirmLabel} onPress={submitName} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        autoCapitalize="sentences"
        returnKeyType="done"
        placeholder={placeholder}
        onSubmitEditing={submitName}
        {...form.bindField('name')}
      />
    </Sheet>
  );
}

/** Resolves with the trimmed name, or with undefined if the user cancels. */
export function promptForName(options: NamePromptOptions): Promise<string | undefined> {
  return presentOverlay((close) => <NameSheet {...options} onClose={close} />);
}
