import { z } from 'zod';

import { Button } from '../../components/Button';
import { presentOverlay } from '../../components/overlay/Portal';
import { Sheet } from '../../components/overlay/Sheet';
import { TextField } from '../../components/form/TextField';
import { formatCount } from '../../domain/common/format';
import { createPageRangeField } from '../../domain/documents/pageRange';
import { useForm } from '../../hooks/useForm';

interface PageRangeOptions {
  title: string;
  confirmLabel: string;
  pageCount: number;
  maxSelectedCount: number;
}

interface PageRangeSheetProps extends PageRangeOptions {
  onClose: (pageIndices: number[] | undefined) => void;
}

function PageRangeSheet({ title, confirmLabel, pageCount, maxSelectedCount, onClose }: PageRangeSheetProps) {
  const isSinglePage = maxSelectedCount === 1;
  const form = useForm(z.object({ pages: createPageRangeField(pageCount, maxSelectedCount) }), {
    pages: isSinglePage ? '' : `1-${Math.min(pageCount, maxSelectedCount)}`,
  });
  const submitRange = () => form.submitForm(({ pages }) => onClose(pages));
  const limitHint = pageCount > maxSelectedCount ? ` Up to ${maxSelectedCount} at a time.` : '';
  return (
    <Sheet
      label={formatCount(pageCount, 'page')}
      title={title}
      isDirty={form.isDirty}
      onClose={() => onClose(undefined)}
      footer={<Button variant="primary" label={confirmLabel} onPress={submitRange} />}
    >
      <TextField
        selectTextOnFocus
        autoFocus={isSinglePage}
        label={isSinglePage ? 'Page number' : 'Pages'}
        hint={isSinglePage ? `1 to ${pageCount}` : `For example 1-4, 7.${limitHint}`}
        keyboardType={isSinglePage ? 'number-pad' : 'numbers-and-punctuation'}
        returnKeyType="done"
        onSubmitEditing={submitRange}
        {...form.bindField('pages')}
      />
    </Sheet>
  );
}

/** Resolves with zero-based page indices, or with undefined if the user cancels. */
export function promptForPageRange(options: PageRangeOptions): Promise<number[] | undefined> {
  return presentOverlay((close) => <PageRangeSheet {...options} onClose={close} />);
}
