import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;

/** Lists the reachable controls below the touch target size, and the texts that a container cuts off sideways. */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    const listElements = (selector: string) =>
      [...document.querySelectorAll(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );
    const isSmall = (element: Element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < minTargetSize;
    };
    const isClipped = (element: Element) => {
      const { left, right } = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const bounds = parent.getBoundingClientRect();
        const isOutside = left < bounds.left - 1 || right > bounds.right + 1;
        if (isOutside && getComputedStyle(parent).overflowX !== 'visible') return true;
      }
      return false;
    };
    const controls = listElements(
      'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]',
    );
    return [
      ...controls
        .filter(isSmall)
        .map((control) => `Small target: ${control.ariaLabel ?? control.textContent}`),
      ...listElements('[dir=auto]')
        .filter(isClipped)
        .map((text) => `Clipped text: ${text.textContent}`),
    ];
  }, MIN_TARGET_SIZE);
}
