import { router, type Href } from 'expo-router';

import type { ListType } from '../../import-export/listTypes';

export function openImport(type: ListType): void {
  router.push(`/project/import?type=${type}`);
}

export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
