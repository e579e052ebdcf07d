import { Dimensions, type TextProps } from 'react-native';
import { readControl } from '../controls';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir=auto], h1[dir], input, textarea';

/** Reads the scaling props of the Text or TextInput that rendered `element`; the browser drops them. */
function getMaxScale(element: Element): number {
  const [, hostFiber] =
    Object.entries<Fiber>(Object(element)).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (
    let fiber = hostFiber?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleElement(element: HTMLElement, scale: number): void {
  const { style, dataset } = element;
  if (dataset.baseSizes === undefined) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    dataset.baseSizes = `${fontSize} ${lineHeight}`;
  }
  const [fontSize = NaN, lineHeight = NaN] = dataset.baseSizes.split(' ').map(parseFloat);
  const factor = Math.min(scale, getMaxScale(element));
  style.fontSize = `${fontSize * factor}px`;
  if (!Number.isNaN(lineHeight)) style.lineHeight = `${lineHeight * factor}px`;
}

/** Imitates the phone's text size setting, following the `textScale` control. */
export function followTextScale(): void {
  const readScale = (): number => Number(readControl('textScale'));
  const getDimensions = Dimensions.get;
  const addListener = Dimensions.addEventListener;
  // useWindowDimensions needs the same object from each call.
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale: readScale() });
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );

  const scaleText = (): void =>
    document
      .querySelectorAll<HTMLElement>(TEXT_SELECTOR)
      .forEach(element => scaleElement(element, readScale()));
  const observer = new MutationObserver(scaleText);
  const observeText = (): void => {
    if (readScale() === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
  };

  observeText();
  addEventListener('storage', ({ key }) => {
    if (key !== 'control.textScale') return;
    scaleText();
    observeText();
    visualViewport?.dispatchEvent(new Event('resize'));
  });
}
