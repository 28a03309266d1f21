import type { Point } from '@ferrule/mobile/src/domain/common/geometry';
import type { Page } from '@playwright/test';

const STEP_COUNT = 12;

/** Touches at `getPoints(0)`, rests for `holdMs`, moves to `getPoints(1)` and releases. */
export async function performTouch(
  page: Page,
  getPoints: (fraction: number) => Point[],
  holdMs = 0,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  await dispatchTouch('touchStart', getPoints(0));
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), holdMs);
  for (let step = 1; step <= STEP_COUNT; step += 1)
    await dispatchTouch('touchMove', getPoints(step / STEP_COUNT));
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
