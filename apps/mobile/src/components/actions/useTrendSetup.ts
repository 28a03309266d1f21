import { router } from 'expo-router';

import { showToast } from '../overlay/Toast';
import { DEFAULT_TREND_SETUP, MAX_TREND_TAG_COUNT, type TrendSetup } from '../../domain/trends/types';
import { useProjectState, useSession } from '../../hooks/useSession';

export function useTrendSetup() {
  const { trends } = useSession();
  const { tagPaths, intervalMs } = useProjectState((state) => state.trendSetups[0] ?? DEFAULT_TREND_SETUP);

  const updateSetup = (fields: Partial<TrendSetup>) => {
    const wasLogging = trends.state.getState().runningLogId !== undefined;
    trends.updateSetup(fields);
    if (wasLogging)
      showToast(trends.state.getState().runningLogId ? 'Log saved. A new log has started.' : 'Log saved.');
  };
  /** Returns false, after telling the user, if the trend is full. */
  const checkCapacity = () => {
    if (tagPaths.length < MAX_TREND_TAG_COUNT) return true;
    showToast(`A trend holds up to ${MAX_TREND_TAG_COUNT} tags. Tap one to remove it.`);
    return false;
  };
  const hasTag = (path: string) => tagPaths.some((tagPath) => tagPath.toLowerCase() === path.toLowerCase());
  const addTag = (path: string) => {
    if (hasTag(path)) showToast(`${path} is already in the trend.`);
    else if (checkCapacity()) updateSetup({ tagPaths: [...tagPaths, path] });
  };
  const showInTrend = (path: string) => {
    if (!hasTag(path)) addTag(path);
    router.navigate('/live/trends');
  };

  return { tagPaths, intervalMs, updateSetup, checkCapacity, addTag, showInTrend };
}
