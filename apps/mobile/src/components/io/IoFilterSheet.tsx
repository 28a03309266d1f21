import { useState } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '../../domain/common/format';
import { IO_FIELD_LABELS } from '../../domain/io/pointFields';
import {
  clearFilters,
  filterPoints,
  formatPlantCode,
  listPlantCodes,
  type IoQuery,
} from '../../domain/io/pointQuery';
import { IO_SORT_FIELDS } from '../../domain/io/sortPoints';
import { IO_KINDS, IO_STATUS_LABELS, IO_STATUSES } from '../../domain/io/types';
import { useProjectState, useSession } from '../../hooks/useSession';
import { Button, ButtonRow } from '../Button';
import { RowGroup, Section } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { ChipFilter, type ChipFilterProps } from '../form/ChipFilter';
import { showMenu } from '../overlay/dialogs';
import { Sheet } from '../overlay/Sheet';
import { Row } from '../Row';
import { SwitchRow } from '../form/SwitchRow';
import { SearchField } from '../form/TextField';

const MAX_PLANT_CODE_CHIP_COUNT = 12;

function PlantCodeFilter({
  selectedValues,
  onChange,
}: Pick<ChipFilterProps<string>, 'selectedValues' | 'onChange'>) {
  const points = useProjectState((state) => state.ioPoints);
  const [searchText, setSearchText] = useState('');
  const plantCodes = listPlantCodes(points);
  const matches = plantCodes.filter((plantCode) =>
    plantCode.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const hiddenCount = matches.length - MAX_PLANT_CODE_CHIP_COUNT;
  return (
    <Section
      title="Plant code"
      footnote={
        hiddenCount > 0 ? `Search to find ${formatCount(hiddenCount, 'more plant code')}.` : undefined
      }
    >
      {plantCodes.length > MAX_PLANT_CODE_CHIP_COUNT && (
        <SearchField label="Search plant codes" value={searchText} onChangeText={setSearchText} />
      )}
      <ChipFilter
        values={[...new Set([...matches.slice(0, MAX_PLANT_CODE_CHIP_COUNT), ...selectedValues])]}
        selectedValues={selectedValues}
        getLabel={formatPlantCode}
        onChange={onChange}
      />
    </Section>
  );
}

interface IoFilterSheetProps {
  query: IoQuery;
  onApply: (query: IoQuery) => void;
  /** Also called after `onApply`. */
  onClose: () => void;
}

export function IoFilterSheet({ query: initialQuery, onApply, onClose }: IoFilterSheetProps) {
  const points = useProjectState((state) => state.ioPoints);
  const { missingPaths } = useStore(useSession().pathVerifier.state);
  const [query, setQuery] = useState(initialQuery);
  const updateQuery = (fields: Partial<IoQuery>) => setQuery({ ...query, ...fields });
  const showSortMenu = () =>
    showMenu(
      'Sort by',
      IO_SORT_FIELDS.map((sortField) => ({
        label: IO_FIELD_LABELS[sortField],
        isSelected: sortField === query.sortField,
        onSelect: () => updateQuery({ sortField }),
      })),
    );
  return (
    <Sheet
      title="Filter and sort"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Reset" onPress={() => setQuery(clearFilters(query))} />
          <Button
            isStretched
            variant="primary"
            label={`Show ${formatCount(filterPoints(points, query, missingPaths).length, 'point')}`}
            onPress={() => {
              onApply(query);
              onClose();
            }}
          />
        </ButtonRow>
      }
    >
      {query.searchText.trim() ? (
        <Section title="Search">
          <ChipGroup>
            <Chip icon="close" label={query.searchText} onPress={() => updateQuery({ searchText: '' })} />
          </ChipGroup>
        </Section>
      ) : null}
      <Section title="Status">
        <ChipFilter
          values={IO_STATUSES}
          selectedValues={query.statuses}
          getLabel={(status) => IO_STATUS_LABELS[status]}
          onChange={(statuses) => updateQuery({ statuses })}
        />
      </Section>
      <PlantCodeFilter
        selectedValues={query.plantCodes}
        onChange={(plantCodes) => updateQuery({ plantCodes })}
      />
      <Section title="Kind">
        <ChipFilter
          values={IO_KINDS}
          selectedValues={query.kinds}
          getLabel={String}
          onChange={(kinds) => updateQuery({ kinds })}
        />
      </Section>
      <RowGroup>
        <Row hasChevron title="Sort by" value={IO_FIELD_LABELS[query.sortField]} onPress={showSortMenu} />
        <SwitchRow
          title="Flagged only"
          subtitle="Not in the controller, or address used twice"
          value={query.isFlaggedOnly}
          onValueChange={(isFlaggedOnly) => updateQuery({ isFlaggedOnly })}
        />
      </RowGroup>
    </Sheet>
  );
}
