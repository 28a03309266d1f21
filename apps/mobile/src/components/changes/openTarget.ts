import { router } from 'expo-router';

import type { ChangeTarget } from '../../domain/changes/types';

const LIST_PATHS = { io: '/project/io', plan: '/project/plan', logic: '/project/logic' };

/** Navigates to the target of a change entry or quick link, or to its list if there is no `targetId`. */
export function openTarget({ targetType, targetId, itemId }: ChangeTarget): void {
  const idSegment = targetId ? `/${encodeURIComponent(targetId)}` : '';
  const itemParams = itemId ? { itemId } : {};
  switch (targetType) {
    case 'schema':
      // The anchor puts the schema list below the editor in the stack of the Schemas tab.
      return router.navigate(
        { pathname: `/schemas${idSegment}`, params: itemParams },
        { withAnchor: targetId !== undefined },
      );
    case 'datasheet':
      return router.push({
        pathname: '/project/datasheet',
        params: targetId ? { sectionId: targetId, ...itemParams } : {},
      });
    case 'faults':
      return router.push('/project/faults');
    default:
      return router.push(LIST_PATHS[targetType] + idSegment);
  }
}
