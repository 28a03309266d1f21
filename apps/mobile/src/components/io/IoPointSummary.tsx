import type { IoPoint } from '../../domain/io/types';
import { RowGroup } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';
import { AddPhotoButton } from './AddPhotoButton';
import { IoPointPhoto } from './IoPointPhoto';

interface IoPointSummaryProps {
  point: IoPoint;
}

/** The documentation of a point, for the body of a Sheet. */
export function IoPointSummary({ point }: IoPointSummaryProps) {
  return (
    <>
      {point.description ? <Text color="secondary">{point.description}</Text> : null}
      <RowGroup>
        <ValueRow label="Tag" value={point.tag} />
        {point.address ? <ValueRow label="Address" value={point.address} /> : null}
        <ValueRow label="Terminal" value={point.terminal || '–'} />
        <ValueRow label="Cable" value={point.cable || '–'} />
        {point.plantCode ? <ValueRow label="Plant code" value={point.plantCode} /> : null}
        {point.note ? <Row title="Note" subtitle={point.note} /> : null}
      </RowGroup>
      {point.photoFile ? (
        <IoPointPhoto tag={point.tag} photoFile={point.photoFile} />
      ) : (
        <AddPhotoButton point={point} />
      )}
    </>
  );
}
