import { z } from 'zod';

import { createIntegerField } from '../common/fields';
import { nameSchema } from '../project/types';
import type { FieldResult } from './networkFields';
import { MAX_PORT_COUNT } from './types';

export const blockFormSchema = z.object({ name: nameSchema, ports: createIntegerField(1, MAX_PORT_COUNT) });

function parseField(fieldSchema: z.ZodType<string | number>, text: string): FieldResult {
  const { data, error } = fieldSchema.safeParse(text);
  return error ? { error: error.issues[0]!.message } : { value: String(data) };
}

export function parseBlockName(text: string): FieldResult {
  return parseField(blockFormSchema.shape.name, text);
}

export function parsePortCount(text: string): FieldResult {
  return parseField(blockFormSchema.shape.ports, text);
}

/** The label of a cable or zone may be empty. */
export function parseLabel(text: string): FieldResult {
  return text.trim() === '' ? { value: '' } : parseField(nameSchema, text);
}
