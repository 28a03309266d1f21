import { memoizeByReference } from '../common/memoizeByReference';
import { DATASHEET_SECTION_NAMES } from '../documents/datasheet';
import type { Collections } from '../project/collections';
import type { ChangeTarget } from './types';

type RecordList = readonly { id: string }[];

/** Record lists are immutable, so the IDs of each are indexed once. */
const getRecordIds = memoizeByReference((records: RecordList) => new Set(records.map(({ id }) => id)));

const TARGET_COLLECTIONS = {
  io: 'ioPoints',
  plan: 'planPages',
  logic: 'logicPages',
  faults: 'alarmDefinitions',
} as const;

/** False if the target, or the block, link, zone, image or row inside it, has been deleted. */
export function hasTarget(collections: Collections, { targetType, targetId, itemId }: ChangeTarget): boolean {
  if (targetId === undefined) return true;
  const hasItem = (...itemLists: RecordList[]) =>
    itemId === undefined || itemLists.some((items) => getRecordIds(items).has(itemId));
  switch (targetType) {
    case 'schema': {
      const schema = collections.schemas.find(({ id }) => id === targetId);
      return schema !== undefined && hasItem(schema.blocks, schema.links, schema.zones, schema.images);
    }
    case 'datasheet':
      return hasItem(collections.datasheetSections.find(({ id }) => id === targetId)?.rows ?? []);
    default:
      return getRecordIds(collections[TARGET_COLLECTIONS[targetType]]).has(targetId);
  }
}

/** Returns undefined if the target has been deleted. */
export function getTargetName(
  collections: Collections,
  targetType: ChangeTarget['targetType'],
  targetId: string,
): string | undefined {
  const isTarget = ({ id }: { id: string }) => id === targetId;
  switch (targetType) {
    case 'io':
      return collections.ioPoints.find(isTarget)?.tag;
    case 'faults':
      return collections.alarmDefinitions.find(isTarget)?.text;
    case 'schema':
      return collections.schemas.find(isTarget)?.name;
    case 'datasheet': {
      const section = collections.datasheetSections.find(isTarget);
      return section && DATASHEET_SECTION_NAMES[section.id];
    }
    default:
      return collections[TARGET_COLLECTIONS[targetType]].find(isTarget)?.name;
  }
}
