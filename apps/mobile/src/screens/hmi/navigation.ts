import { router } from 'expo-router';

export function openEditor(screenId: string): void {
  router.navigate({ pathname: '/project/hmi/[screenId]', params: { screenId } });
}

export function openLiveView(screenId: string): void {
  router.navigate({ pathname: '/live/hmi', params: { screenId } });
}
