import { z } from 'zod';

import { IO_KINDS, type IoPoint } from './types';

export const IO_FIELD_LABELS = {
  tag: 'Tag',
  kind: 'Kind',
  address: 'Address',
  description: 'Description',
  terminal: 'Terminal',
  cable: 'Cable',
  plantCode: 'Plant code',
  note: 'Note',
} as const;
export type IoField = keyof typeof IO_FIELD_LABELS;
export type IoTextField = Exclude<IoField, 'kind'>;
export type IoPointFields = Pick<IoPoint, IoField>;

export const IO_KIND_OPTIONS = IO_KINDS.map((kind) => ({ value: kind, label: kind }));

const textSchema = z.string().trim();

const pointFieldsSchema = z.object({
  tag: textSchema.min(1, 'Enter a tag.'),
  kind: z.enum(IO_KINDS),
  address: textSchema,
  description: textSchema,
  terminal: textSchema,
  cable: textSchema,
  plantCode: textSchema,
  note: textSchema,
});

/** Tag plus address identifies a point in an import, so no point other than `pointId` may have the same pair. */
export function createPointFieldsSchema(points: readonly IoPoint[], pointId?: string) {
  return pointFieldsSchema.refine(
    (fields) => {
      const tag = fields.tag.toLowerCase();
      const address = fields.address.toLowerCase();
      const matches = points.filter(
        (point) => point.tag.toLowerCase() === tag && point.address.toLowerCase() === address,
      );
      return matches.length === 0 || matches.some(({ id }) => id === pointId);
    },
    { path: ['tag'], error: 'Another point has the same tag and address.' },
  );
}
