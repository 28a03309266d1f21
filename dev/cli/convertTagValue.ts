import type { ControllerClient } from '@ferrule/mobile/src/controller/ControllerClient';
import { convertToNumber } from '@ferrule/mobile/src/domain/tags/formatTagValue';
import type { TagType, TagValue, TypedValue } from '@ferrule/mobile/src/domain/tags/types';

type ValueConverter = (value: TagValue) => unknown;

async function createConverter(
  client: ControllerClient,
  path: string,
  type: TagType,
): Promise<ValueConverter> {
  const members = type.kind === 'structure' ? await client.listMembers(path).catch(() => []) : [];
  const memberConverters = new Map(
    await Promise.all(
      members.map(
        async (member) => [member.name, await createConverter(client, member.path, member.type)] as const,
      ),
    ),
  );
  return function convertValue(value): unknown {
    if (typeof value === 'number') return convertToNumber({ value, type });
    if (Array.isArray(value)) return value.map(convertValue);
    if (typeof value !== 'object' || value instanceof Uint8Array) return value;
    return Object.fromEntries(
      Object.entries(value).map(([name, member]) => [name, memberConverters.get(name)?.(member) ?? member]),
    );
  };
}

/** Prepares a value for JSON by giving each REAL its shortest form, also inside arrays and structures. */
export async function convertTagValue(
  client: ControllerClient,
  path: string,
  { value, type }: TypedValue,
): Promise<unknown> {
  return (await createConverter(client, path, type))(value);
}
