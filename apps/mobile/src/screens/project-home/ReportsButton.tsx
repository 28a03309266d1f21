import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { showMenu, type MenuItem } from '../../components/overlay/dialogs';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { listFilledSections } from '../../domain/documents/datasheet';
import { DEFAULT_IO_QUERY } from '../../domain/io/pointQuery';
import type { IoPoint } from '../../domain/io/types';
import type { NetworkSchema } from '../../domain/schema/types';
import { useSession } from '../../hooks/useSession';
import { buildChangeLogReport } from '../../reports/logs/changeLogReport';
import { buildFaultListReport } from '../../reports/faults/faultListReport';
import { buildWriteLogReport } from '../../reports/logs/writeLogReport';
import { usePrintDatasheet } from '../datasheet/usePrintDatasheet';
import { usePrintPages } from '../document-pages/usePrintPages';
import { usePrintScreens } from '../hmi/usePrintScreens';
import { IoReportSheet } from '../io/IoReportSheet';
import { useSchemaActions } from '../schemas/useSchemaActions';

/** Offers the project's reports. A report without content is disabled. */
export function ReportsButton() {
  const { store } = useSession();
  const { showPrintMenu } = usePrintReport();
  const printLogicPages = usePrintPages('logic');
  const printPlanPages = usePrintPages('plan');
  const printDatasheet = usePrintDatasheet();
  const printScreens = usePrintScreens();
  const { createOutputItems } = useSchemaActions();
  const [reportPoints, setReportPoints] = useState<readonly IoPoint[]>();

  const showSchemaMenu = (schemas: readonly NetworkSchema[]) => {
    const items = schemas.map((schema) => ({
      label: schema.name,
      onSelect: () => showMenu(schema.name, createOutputItems(schema)),
    }));
    if (items.length === 1) items[0]?.onSelect();
    else showMenu('Schemas', items);
  };

  const showReportMenu = () => {
    const {
      ioPoints,
      hmiScreens,
      alarmDefinitions,
      schemas,
      logicPages,
      planPages,
      datasheetSections,
      changeEntries,
      writeLogEntries,
    } = store.getState();
    const createItem = (
      label: string,
      icon: MenuItem['icon'],
      records: readonly unknown[],
      onSelect: () => unknown,
    ): MenuItem => ({
      label,
      icon,
      description: records.length === 0 ? 'Nothing to print yet' : undefined,
      disabled: records.length === 0,
      onSelect,
    });
    showMenu('Print or share', [
      createItem('I/O report', 'list', ioPoints, () => setReportPoints(ioPoints)),
      createItem('HMI screens', 'speedometer-outline', hmiScreens, () =>
        printScreens('HMI screens', hmiScreens, 'design'),
      ),
      createItem('Logic pages', 'code-slash', logicPages, printLogicPages),
      createItem('Fault list', 'warning-outline', alarmDefinitions, () =>
        showPrintMenu('Fault list', () => buildFaultListReport(alarmDefinitions)),
      ),
      createItem('Schemas', 'git-network-outline', schemas, () => showSchemaMenu(schemas)),
      createItem('Distribution plan', 'map-outline', planPages, printPlanPages),
      createItem('Datasheet', 'document-text-outline', listFilledSections(datasheetSections), printDatasheet),
      createItem('Change log', 'time-outline', changeEntries, () =>
        showPrintMenu('Change log', () => buildChangeLogReport(changeEntries)),
      ),
      createItem('Write log', 'create-outline', writeLogEntries, () =>
        showPrintMenu('Write log', () => buildWriteLogReport(writeLogEntries)),
      ),
    ]);
  };

  return (
    <>
      <IconButton icon="print-outline" label="Print reports" onPress={showReportMenu} />
      {reportPoints && (
        <IoReportSheet
          query={DEFAULT_IO_QUERY}
          filteredPoints={reportPoints}
          onClose={() => setReportPoints(undefined)}
        />
      )}
    </>
  );
}
