import { z } from 'zod';

import { createChangeEntry, describeFieldChange } from '../changes/types';
import type { EditContext } from '../common/EditContext';
import { joinDetails } from '../common/format';
import type { Transaction } from '../project/transaction';
import { MAX_NAME_LENGTH } from '../project/types';
import {
  DATASHEET_SECTION_IDS,
  type DatasheetRow,
  type DatasheetSection,
  type DatasheetSectionId,
} from './types';

const MAX_VALUE_LENGTH = 1000;

export const DATASHEET_SECTION_NAMES: Record<DatasheetSectionId, string> = {
  customer: 'Customer',
  plant: 'Plant',
  cabinet: 'Cabinet',
  supply: 'Supply',
  controller: 'Controller',
};

const SUGGESTED_LABELS: Record<DatasheetSectionId, string[]> = {
  customer: ['Company', 'Site address', 'Contact', 'Phone', 'Email', 'Order number'],
  plant: [
    'Machine',
    'Plant code',
    'Location',
    'Manufacturer',
    'Serial number',
    'Year built',
    'Drawing number',
  ],
  cabinet: ['Designation', 'Manufacturer', 'Serial number', 'Dimensions', 'IP rating', 'Cooling', 'Standard'],
  supply: [
    'Rated voltage',
    'Frequency',
    'Full-load current',
    'Upstream fuse',
    'Short-circuit rating',
    'Earthing system',
    'Control voltage',
    'Fed from',
    'Supply cable',
  ],
  controller: ['Type', 'Firmware', 'Serial number', 'IP address', 'Program name', 'Program version'],
};

export const datasheetRowFormSchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, 'Enter a label.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  value: z.string().trim().max(MAX_VALUE_LENGTH, `Use ${MAX_VALUE_LENGTH} characters or fewer.`),
});

export function getDatasheetSection(
  sections: readonly DatasheetSection[],
  id: DatasheetSectionId,
): DatasheetSection {
  return sections.find((section) => section.id === id) ?? { id, rows: [], imageFiles: [] };
}

/** The sections with a row or an image, in display order. */
export function listFilledSections(sections: readonly DatasheetSection[]): DatasheetSection[] {
  return DATASHEET_SECTION_IDS.map((id) => getDatasheetSection(sections, id)).filter(
    ({ rows, imageFiles }) => rows.length + imageFiles.length > 0,
  );
}

/** Omits the labels that the section already has. */
export function listSuggestedLabels({ id, rows }: DatasheetSection): string[] {
  const usedLabels = new Set(rows.map(({ label }) => label.toLowerCase()));
  return SUGGESTED_LABELS[id].filter((label) => !usedLabels.has(label.toLowerCase()));
}

export type DatasheetEdit =
  | { type: 'putRow' | 'deleteRow'; row: DatasheetRow }
  | { type: 'addImage' | 'deleteImage'; imageFile: string };

function describeRow({ label, value }: DatasheetRow): string {
  return value ? `${label}: ${value}` : label;
}

/** Returns the edit with its change entry, or undefined if it changes nothing. */
export function createDatasheetTransaction(
  context: EditContext,
  section: DatasheetSection,
  edit: DatasheetEdit,
): Transaction | undefined {
  const { id: targetId, rows, imageFiles } = section;
  const updateSection = (description: string, fields: Partial<DatasheetSection>): Transaction => {
    const text = joinDetails(DATASHEET_SECTION_NAMES[targetId], description);
    const itemId = 'row' in edit ? edit.row.id : undefined;
    return {
      datasheetSections: { put: [{ ...section, ...fields }] },
      changeEntries: {
        put: [createChangeEntry(context, { targetType: 'datasheet', targetId, itemId, text })],
      },
    };
  };

  switch (edit.type) {
    case 'putRow': {
      const { row } = edit;
      const oldRow = rows.find(({ id }) => id === row.id);
      if (!oldRow) return updateSection(`Added ${describeRow(row)}`, { rows: [...rows, row] });
      const description = joinDetails(
        row.label !== oldRow.label && describeFieldChange('Label', oldRow.label, row.label),
        row.value !== oldRow.value && describeFieldChange(row.label, oldRow.value, row.value),
      );
      if (description === '') return undefined;
      return updateSection(description, {
        rows: rows.map((otherRow) => (otherRow === oldRow ? row : otherRow)),
      });
    }
    case 'deleteRow':
      return updateSection(`Deleted ${describeRow(edit.row)}`, {
        rows: rows.filter(({ id }) => id !== edit.row.id),
      });
    case 'addImage':
      return updateSection('Image added', { imageFiles: [...imageFiles, edit.imageFile] });
    case 'deleteImage':
      return updateSection('Image deleted', {
        imageFiles: imageFiles.filter((file) => file !== edit.imageFile),
      });
  }
}
