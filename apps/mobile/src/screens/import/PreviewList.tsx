import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Card';
import { GroupedList } from '../../components/list/GroupedList';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Text } from '../../components/Text';
import { formatCount, formatInteger } from '../../domain/common/format';
import type { ImportPreview } from '../../import-export/buildPreview';
import { spacing } from '../../theme';
import { listMessageItems, listPlanItems } from './previewItems';
import { PreviewRow } from './PreviewRow';

interface PreviewListProps {
  preview: ImportPreview;
  /** Scrolls with the rows. */
  header: ReactNode;
}

function listCategories({ plan, errors, warnings, skippedRows }: ImportPreview) {
  const validItems = listPlanItems(plan);
  return [
    { value: 'valid', label: `${formatInteger(validItems.length)} valid`, items: validItems },
    {
      value: 'errors',
      label: formatCount(errors.length, 'error'),
      items: listMessageItems(errors, 'error'),
      hint: 'These rows are left out.',
    },
    {
      value: 'warnings',
      label: formatCount(warnings.length, 'warning'),
      items: listMessageItems(warnings, 'warning'),
      hint: 'These rows are imported, but deserve a look.',
    },
    {
      value: 'skipped',
      label: `${formatInteger(skippedRows.length)} skipped`,
      items: listMessageItems(skippedRows, 'skip'),
      hint: 'These rows hold nothing to import.',
    },
  ].filter(({ items }) => items.length > 0);
}

export function PreviewList({ preview, header }: PreviewListProps) {
  const [selectedValue, setSelectedValue] = useState('errors');
  const categories = useMemo(() => listCategories(preview), [preview]);
  const category = categories.find(({ value }) => value === selectedValue) ?? categories[0];
  const items = useDeferredValue(category?.items);
  return (
    <GroupedList
      data={items ?? []}
      keyExtractor={(_, index) => String(index)}
      renderRow={(item) => <PreviewRow item={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {categories.length === 1 && <Section title={categories[0]?.label ?? ''} />}
          {category && categories.length > 1 && (
            <SegmentedControl
              label="Rows to show"
              options={categories}
              value={category.value}
              onChange={setSelectedValue}
            />
          )}
          {category?.hint ? <Text variant="caption">{category.hint}</Text> : null}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });
