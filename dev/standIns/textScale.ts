import { Dimensions, type ScaledSize, type TextProps } from 'react-native';
import { readControl } from '../controls';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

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

function readScale(): number {
  return Number(readControl('textScale'));
}

function subscribeToScale(listener: () => void): () => void {
  const handleStorage = ({ key }: StorageEvent): void => {
    if (key === 'control.textScale') listener();
  };
  addEventListener('storage', handleStorage);
  return () => removeEventListener('storage', handleStorage);
}

/** Makes `Dimensions` report the scale as `fontScale`, which is always 1 in a browser. */
function reportFontScale(): void {
  const getBrowserSize = Dimensions.get;
  const addBrowserListener = Dimensions.addEventListener;
  // useWindowDimensions needs the same object until a value changes.
  const sizes = new Map<string, ScaledSize>();

  Dimensions.get = name => {
    const size = { ...getBrowserSize(name), fontScale: readScale() };
    const key = JSON.stringify(size);
    sizes.set(key, sizes.get(key) ?? size);
    return sizes.get(key) ?? size;
  };
  Dimensions.addEventListener = (type, listener) => {
    const notify = (): void =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
    const subscription = addBrowserListener(type, notify);
    const removeBrowserListener = subscription.remove;
    const unsubscribe = subscribeToScale(notify);
    subscription.remove = () => {
      removeBrowserListener();
      unsubscribe();
    };
    return subscription;
  };
}

/** Imitates the phone's text size setting, following the `textScale` control. */
export function followTextScale(): void {
  reportFontScale();
  const scaleText = (): void =>
    [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      // Nested text first, so that it measures its size before it inherits a scaled one.
      .reverse()
      .forEach(element => scaleElement(element, readScale()));
  const observer = new MutationObserver(scaleText);
  const observeText = (): void => {
    if (readScale() === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
  };

  observeText();
  subscribeToScale(() => {
    scaleText();
    observeText();
  });
}
