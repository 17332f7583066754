import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Enlarges the page's text as a phone's text size setting does. react-native-web drops the props
 * that limit the scale, so they are read from each element's React fiber.
 */
export function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((requestedScale) => {
    const selector = ':is([dir="auto"], input, textarea):not([data-scaled])';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let maxScale: number | undefined;
      for (let fiber = fiberEntry?.[1] as Fiber | null; fiber && !maxScale; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }

      const scale = Math.min(requestedScale, maxScale ?? requestedScale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      element.dataset.scaled = '';
    }
  }, fontScale);
}
