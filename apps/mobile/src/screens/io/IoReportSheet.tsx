import { useState } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Sheet } from '../../components/overlay/Sheet';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Text } from '../../components/Text';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { formatCount, formatInteger, joinDetails } from '../../domain/common/format';
import { describeFilters, type IoQuery } from '../../domain/io/pointQuery';
import type { IoPoint } from '../../domain/io/types';
import { useServices } from '../../hooks/useRuntime';
import { useProjectState, useSession } from '../../hooks/useSession';
import { buildIoReport } from '../../reports/io/ioReport';
import { loadReportPhotos } from '../../runtime/media/loadReportPhotos';

interface IoReportSheetProps {
  query: IoQuery;
  filteredPoints: readonly IoPoint[];
  onClose: () => void;
}

export function IoReportSheet({ query, filteredPoints, onClose }: IoReportSheetProps) {
  const services = useServices();
  const { store } = useSession();
  const { outputReport } = usePrintReport();
  const allPoints = useProjectState((state) => state.ioPoints);
  const [isFilteredOnly, setIsFilteredOnly] = useState(false);
  const [includesPhotos, setIncludesPhotos] = useState(false);
  const points = isFilteredOnly ? filteredPoints : allPoints;
  const hasFilter = filteredPoints.length < allPoints.length;
  const photoCount = points.filter(({ photoFile }) => photoFile).length;
  const scope = joinDetails(
    describeFilters(query),
    `${formatInteger(filteredPoints.length)} of ${formatCount(allPoints.length, 'point')}`,
  );

  const sendReport = (destination: 'print' | 'share') => {
    onClose();
    void outputReport(destination, async (monitor) =>
      buildIoReport({
        points,
        changeEntries: store.getState().changeEntries,
        photos: includesPhotos ? await loadReportPhotos(services, store.media, points, monitor) : undefined,
        sortField: query.sortField,
        scope: isFilteredOnly ? scope : undefined,
      }),
    );
  };

  return (
    <Sheet
      label={formatCount(points.length, 'point')}
      title="I/O report"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button isStretched icon="share-outline" label="Share PDF" onPress={() => sendReport('share')} />
          <Button
            isStretched
            variant="primary"
            icon="print-outline"
            label="Print"
            onPress={() => sendReport('print')}
          />
        </ButtonRow>
      }
    >
      <Text color="secondary">
        Statistics, the points with their check records, open problems, the change log and a signature block.
      </Text>
      {(hasFilter || photoCount > 0) && (
        <RowGroup>
          {hasFilter && (
            <SwitchRow
              title="Filtered points only"
              subtitle={scope}
              value={isFilteredOnly}
              onValueChange={setIsFilteredOnly}
            />
          )}
          {photoCount > 0 && (
            <SwitchRow
              title="Include photos"
              subtitle={formatCount(photoCount, 'photo')}
              value={includesPhotos}
              onValueChange={setIncludesPhotos}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
