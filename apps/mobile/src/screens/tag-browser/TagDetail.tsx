import { setStringAsync } from 'expo-clipboard';

import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { LargeValue, StaleLabel } from '../../components/live/ReadingView';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlay/Toast';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Text } from '../../components/Text';
import { joinDetails } from '../../domain/common/format';
import { formatTagValue, type Radix } from '../../domain/tags/formatTagValue';
import { NUMERIC_TAG_KINDS, type TagInfo } from '../../domain/tags/types';
import { useProjectState, useSession } from '../../hooks/useSession';
import { useTagReading } from '../../hooks/useTagReading';

const RADIX_OPTIONS = [
  { value: 'decimal', label: 'Decimal' },
  { value: 'hex', label: 'Hex' },
  { value: 'binary', label: 'Binary' },
] as const;

interface TagDetailProps {
  tag: TagInfo;
  description?: string;
  radix?: Radix;
  onChangeRadix: (radix: Radix) => void;
  onShowTrend: () => void;
  onWrite: () => void;
}

export function TagDetail({
  tag,
  description,
  radix = 'decimal',
  onChangeRadix,
  onShowTrend,
  onWrite,
}: TagDetailProps) {
  const { store } = useSession();
  const { path } = tag;
  const reading = useTagReading(path);
  const isPinned = useProjectState((state) => state.pinnedTags.some(({ id }) => id === path));
  const type = 'type' in reading ? reading.type : tag.type;
  const isReadOnly = tag.isReadOnly || ('type' in reading && type.kind === 'raw');
  const togglePin = () =>
    store.commitTransaction({ pinnedTags: isPinned ? { remove: [path] } : { put: [{ id: path }] } });
  return (
    <>
      <Card>
        <Text variant="caption">{joinDetails(type.name, description) || 'Typed path'}</Text>
        <LargeValue
          text={'value' in reading ? formatTagValue(reading, radix) : '–'}
          isLive={reading.status === 'live'}
        />
        {reading.status === 'stale' && <StaleLabel readAtMs={reading.readAtMs} />}
      </Card>
      {reading.status === 'unreadable' && (
        <Notice tone="error" title="This tag cannot be read" message={reading.reason} />
      )}
      {type.kind === 'integer' && (
        <SegmentedControl
          label="Number format"
          options={RADIX_OPTIONS}
          value={radix}
          onChange={onChangeRadix}
        />
      )}
      <ButtonRow>
        <Button
          isStretched
          icon={isPinned ? 'star' : 'star-outline'}
          label={isPinned ? 'Unpin' : 'Pin'}
          onPress={togglePin}
        />
        <Button
          isStretched
          icon="copy-outline"
          label="Copy path"
          onPress={() => setStringAsync(path).then(() => showToast('Path copied'))}
        />
      </ButtonRow>
      {NUMERIC_TAG_KINDS.includes(type.kind) && (
        <Button icon="pulse" label="Show in trend" onPress={onShowTrend} />
      )}
      <Button
        variant="primary"
        icon={isReadOnly ? 'lock-closed-outline' : 'create-outline'}
        label={isReadOnly ? 'Read-only tag' : 'Write…'}
        disabled={isReadOnly || reading.status === 'unreadable'}
        onPress={onWrite}
      />
    </>
  );
}
