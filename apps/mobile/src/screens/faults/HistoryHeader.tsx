import { RowGroup, Section } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { formatInteger, joinDetails } from '../../domain/common/format';

interface HistoryHeaderProps {
  matchCount: number;
  totalCount: number;
  /** Empty without a filter. */
  filterText: string;
  onEditFilter: () => void;
  onResetFilter: () => void;
  onExport: () => void;
}

export function HistoryHeader({
  matchCount,
  totalCount,
  filterText,
  onEditFilter,
  onResetFilter,
  onExport,
}: HistoryHeaderProps) {
  const countText = `${filterText ? `${formatInteger(matchCount)} of ` : ''}${formatInteger(totalCount)}`;
  const emptyText =
    totalCount === 0 ? 'Faults appear here when they have cleared.' : 'Nothing matches the filter.';
  return (
    <Section
      title={joinDetails('History', totalCount > 0 && countText)}
      footnote={matchCount === 0 ? emptyText : undefined}
      accessory={
        <>
          <IconButton
            icon={filterText ? 'funnel' : 'funnel-outline'}
            label="Filter history"
            disabled={totalCount === 0}
            onPress={onEditFilter}
          />
          <IconButton
            icon="share-outline"
            label="Export history"
            disabled={matchCount === 0}
            onPress={onExport}
          />
        </>
      }
    >
      {filterText ? (
        <RowGroup>
          <Row
            title="Filtered"
            subtitle={filterText}
            action={<IconButton icon="close" label="Remove filter" onPress={onResetFilter} />}
          />
        </RowGroup>
      ) : null}
    </Section>
  );
}
