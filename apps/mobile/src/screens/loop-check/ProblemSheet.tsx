import { useState } from 'react';

import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/overlay/Sheet';
import { TextField } from '../../components/form/TextField';
import { suggestProblemNote } from '../../domain/io/loop-check/checkEvidence';
import type { IoPoint } from '../../domain/io/types';
import { useSession } from '../../hooks/useSession';

const COMMON_CAUSES = ['No signal', 'Wires swapped', 'Inverted', 'Wrong value', 'Not fitted', 'Wrong label'];

function appendSentence(note: string, sentence: string): string {
  return note.includes(sentence) ? note : `${note.trimEnd()} ${sentence}`.trim();
}

interface ProblemSheetProps {
  point: IoPoint;
  onSave: (note: string) => void;
  onClose: () => void;
}

/** Collects the note of a problem. The common causes are chips, so that a gloved hand need not type. */
export function ProblemSheet({ point, onSave, onClose }: ProblemSheetProps) {
  const { store, loopCheck } = useSession();
  const [initialNote] = useState(() =>
    appendSentence(
      point.note,
      suggestProblemNote(loopCheck.watcher.state.getState().watch, point, store.getState().ioPoints),
    ),
  );
  const [note, setNote] = useState(initialNote);
  const toggleSentence = (sentence: string) =>
    setNote(
      note.includes(sentence)
        ? note.replace(` ${sentence}`, '').replace(sentence, '').trim()
        : appendSentence(note, sentence),
    );
  return (
    <Sheet
      label="Problem"
      title={point.tag}
      isDirty={note !== initialNote}
      onClose={onClose}
      footer={<Button variant="primary" label="Save problem" onPress={() => onSave(note.trim())} />}
    >
      <TextField multiline label="Note" autoCapitalize="sentences" value={note} onChangeText={setNote} />
      <ChipGroup>
        {COMMON_CAUSES.map((cause) => (
          <Chip
            key={cause}
            label={cause}
            isSelected={note.includes(`${cause}.`)}
            onPress={() => toggleSentence(`${cause}.`)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
