import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RowGroup } from '../../components/Card';
import { ChangeLogButton } from '../../components/changes/ChangeLogButton';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen, ScrollColumn } from '../../components/Screen';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { SplitView } from '../../components/SplitView';
import { formatCount, joinDetails } from '../../domain/common/format';
import {
  DATASHEET_SECTION_NAMES,
  getDatasheetSection,
  listFilledSections,
} from '../../domain/documents/datasheet';
import {
  DATASHEET_SECTION_IDS,
  type DatasheetSection,
  type DatasheetSectionId,
} from '../../domain/documents/types';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState } from '../../hooks/useSession';
import { DatasheetSectionEditor } from './DatasheetSectionEditor';
import { usePrintDatasheet } from './usePrintDatasheet';

const SECTION_ICONS: Record<DatasheetSectionId, IconName> = {
  customer: 'person-outline',
  plant: 'business-outline',
  cabinet: 'server-outline',
  supply: 'flash-outline',
  controller: 'hardware-chip-outline',
};

const SECTION_OPTIONS = DATASHEET_SECTION_IDS.map((value) => ({
  value,
  label: DATASHEET_SECTION_NAMES[value],
}));

function describeContent({ rows, imageFiles }: DatasheetSection): string {
  return (
    joinDetails(
      rows.length > 0 && formatCount(rows.length, 'row'),
      imageFiles.length > 0 && formatCount(imageFiles.length, 'image'),
    ) || 'Empty'
  );
}

export function DatasheetScreen() {
  const params = useLocalSearchParams<{ sectionId?: string; itemId?: string }>();
  const [sectionId, setSectionId] = useState(
    DATASHEET_SECTION_IDS.find((id) => id === params.sectionId) ?? DATASHEET_SECTION_IDS[0],
  );
  const sections = useProjectState((state) => state.datasheetSections);
  const isTablet = useIsTablet();
  const printDatasheet = usePrintDatasheet();
  const editor = (
    <DatasheetSectionEditor
      key={sectionId}
      section={getDatasheetSection(sections, sectionId)}
      targetRowId={params.itemId}
    />
  );
  return (
    <Screen
      title="Datasheet"
      backHref="/project"
      layout="fill"
      actions={
        <>
          <ChangeLogButton targetType="datasheet" />
          <IconButton
            icon="print-outline"
            label="Print datasheet"
            disabled={listFilledSections(sections).length === 0}
            onPress={printDatasheet}
          />
        </>
      }
      toolbar={
        !isTablet && (
          <SegmentedControl
            label="Section"
            options={SECTION_OPTIONS}
            value={sectionId}
            onChange={setSectionId}
          />
        )
      }
    >
      {isTablet ? (
        <SplitView
          sidebar={
            <ScrollColumn>
              <RowGroup>
                {SECTION_OPTIONS.map(({ value, label }) => (
                  <Row
                    key={value}
                    title={label}
                    subtitle={describeContent(getDatasheetSection(sections, value))}
                    icon={SECTION_ICONS[value]}
                    isSelected={value === sectionId}
                    onPress={() => setSectionId(value)}
                  />
                ))}
              </RowGroup>
            </ScrollColumn>
          }
        >
          {editor}
        </SplitView>
      ) : (
        editor
      )}
    </Screen>
  );
}
