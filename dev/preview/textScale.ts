import { Dimensions } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

const STORAGE_KEY = 'preview.fontScale';
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] > span, input, textarea';

export function setFontScale(fontScale: number): void {
  localStorage.setItem(STORAGE_KEY, String(fontScale));
  location.reload();
}

/** Enlarges text, and reports the scale to layouts, as a phone's text size setting does. */
export function applyFontScale(): void {
  const fontScale = Number(localStorage.getItem(STORAGE_KEY) ?? 1);
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (element.dataset.scaledClass === element.className) continue;
      scaleElement(element, Math.min(fontScale, findMaxScale(element) ?? fontScale));
    }
  }).observe(document.body, { attributeFilter: ['class'], childList: true, subtree: true });
}

/** react-native-web drops the props that limit the scale, so they are read from the React fiber. */
function findMaxScale(element: HTMLElement): number | undefined {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return undefined;
}

function scaleElement(element: HTMLElement, scale: number): void {
  // Another class is another text style, whose size the previous scaling would hide.
  if (element.dataset.scaledClass) Object.assign(element.style, { fontSize: '', lineHeight: '' });
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.dataset.scaledClass = element.className;
  const parent = element.parentElement;
  const inheritsSize =
    parent?.dataset.scaledClass && getComputedStyle(parent).fontSize === fontSize;
  if (inheritsSize) return;

  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
}
