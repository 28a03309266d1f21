import type { IconName } from '../../../components/Icon';
import type { SchemaItem } from '../../../domain/schema/items';
import { BLOCK_TYPE_LABELS, MEDIUM_LABELS } from '../../../domain/schema/types';

export const ITEM_ICONS = {
  switch: 'swap-horizontal-outline',
  plc: 'hardware-chip-outline',
  splice: 'git-commit-outline',
  custom: 'apps-outline',
  zone: 'square-outline',
  image: 'image-outline',
  link: 'analytics-outline',
} satisfies Record<string, IconName>;

export function getItemIcon(item: SchemaItem): IconName {
  return ITEM_ICONS[item.kind === 'block' ? item.block.type : item.kind];
}

export function getItemTypeLabel(item: SchemaItem): string {
  if (item.kind === 'block') return BLOCK_TYPE_LABELS[item.block.type];
  if (item.kind === 'link') return `${MEDIUM_LABELS[item.link.medium]} link`;
  return item.kind === 'zone' ? 'Zone' : 'Image';
}
