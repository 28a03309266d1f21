import { z } from 'zod';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { presentOverlay } from '../../../components/overlay/Portal';
import { Sheet } from '../../../components/overlay/Sheet';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/form/TextField';
import { nameSchema } from '../../../domain/project/types';
import { useForm } from '../../../hooks/useForm';
import type { DuplicateOptions } from '../../../runtime/backups';

const duplicateFormSchema = z.object({ name: nameSchema, resetsChecks: z.boolean() });

interface DuplicateSheetProps {
  initialName: string;
  onClose: (options: DuplicateOptions | undefined) => void;
}

function DuplicateSheet({ initialName, onClose }: DuplicateSheetProps) {
  // Resetting is the default, because inherited checks would pass wiring that nobody has tested.
  const form = useForm(duplicateFormSchema, { name: initialName, resetsChecks: true });
  const submitOptions = () => form.submitForm(onClose);
  return (
    <Sheet
      title="Duplicate project"
      isDirty={form.values.name !== initialName}
      onClose={() => onClose(undefined)}
      footer={<Button variant="primary" label="Duplicate" onPress={submitOptions} />}
    >
      <TextField selectTextOnFocus label="Name" autoCapitalize="sentences" {...form.bindField('name')} />
      <RowGroup>
        <SwitchRow
          title="Reset checks"
          subtitle="For the next identical machine"
          value={form.values.resetsChecks}
          onValueChange={(value) => form.setValue('resetsChecks', value)}
        />
      </RowGroup>
      <Text variant="caption">
        {form.values.resetsChecks
          ? 'In the duplicate, every I/O starts open, without its note and photo. The controller’s address, serial numbers, the fault history and all logs stay with the original.'
          : 'The duplicate holds everything: checks, notes, photos, logs and the controller’s serial number.'}
      </Text>
    </Sheet>
  );
}

/** Resolves with undefined if the user cancels. */
export function promptForDuplicate(initialName: string): Promise<DuplicateOptions | undefined> {
  return presentOverlay((close) => <DuplicateSheet initialName={initialName} onClose={close} />);
}
