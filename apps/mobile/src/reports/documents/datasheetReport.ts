import { DATASHEET_SECTION_NAMES, listFilledSections } from '../../domain/documents/datasheet';
import type { DatasheetSection } from '../../domain/documents/types';
import type { ReportBlock, ReportContent, ReportSection } from '../types';

const COLUMNS = [
  { header: 'Item', weight: 1 },
  { header: 'Value', weight: 3 },
];

function buildSection(
  { id, rows, imageFiles }: DatasheetSection,
  imageDataUris: ReadonlyMap<string, string>,
): ReportSection {
  const title = DATASHEET_SECTION_NAMES[id];
  const images = imageFiles.flatMap((imageFile, index) => {
    const dataUri = imageDataUris.get(imageFile);
    return dataUri ? { dataUri, caption: `${title} image ${index + 1}` } : [];
  });
  const blocks: ReportBlock[] = [];
  if (rows.length > 0)
    blocks.push({
      type: 'table',
      columns: COLUMNS,
      rows: rows.map(({ label, value }) => [label, value]),
      emptyText: '',
    });
  if (images.length > 0) blocks.push({ type: 'images', images, columnCount: 3 });
  if (images.length < imageFiles.length)
    blocks.push({ type: 'paragraph', text: 'An image file is missing.' });
  return { title, blocks };
}

export function buildDatasheetReport(
  sections: readonly DatasheetSection[],
  imageDataUris: ReadonlyMap<string, string>,
): ReportContent {
  return {
    title: 'Datasheet',
    sections: listFilledSections(sections).map((section) => buildSection(section, imageDataUris)),
  };
}
