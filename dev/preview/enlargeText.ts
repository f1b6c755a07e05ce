import {Dimensions, type TextProps} from 'react-native';

/** What react-native-web makes of an outermost `Text`, and of a `TextInput`. */
const TEXT_BLOCKS = '[dir="auto"]';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/** The props that limit scaling never reach the DOM, so they are read from the components that drew the element. */
function propsOf(element: Element): TextProps {
  const own: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  let props: TextProps = {};
  let fiber = own?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    props = {...fiber.memoizedProps, ...props};
    fiber = fiber.return;
  }
  return props;
}

function allowedScale(props: TextProps, scale: number): number {
  return props.allowFontScaling === false
    ? 1
    : Math.min(scale, props.maxFontSizeMultiplier || scale);
}

function sizesOf(element: Element, scale: number): PropertyIndexedKeyframes {
  const {fontSize, lineHeight} = getComputedStyle(element);
  const times = (size: string): string =>
    size === 'normal' ? size : `${parseFloat(size) * scale}px`;
  return {fontSize: times(fontSize), lineHeight: times(lineHeight)};
}

/** A finished animation overrides a size and leaves alone the styles that React manages. */
function enlarge(blocks: Element[], scale: number): void {
  blocks
    .flatMap(block => block.getAnimations({subtree: true}))
    .forEach(animation => animation.cancel());
  // All are measured first, or nested text would inherit a scaled size and be scaled again.
  const measured = blocks.flatMap(block =>
    [block, ...block.querySelectorAll('span')].map(element => {
      const props = {...propsOf(block), ...propsOf(element)};
      return {element, sizes: sizesOf(element, allowedScale(props, scale))};
    }),
  );
  for (const {element, sizes} of measured) {
    element.animate(sizes, {fill: 'forwards'});
  }
}

function blocksChangedBy({target, addedNodes}: MutationRecord): Element[] {
  const added = [...addedNodes].filter(node => node instanceof Element);
  return [
    ...[target as Element, ...added].map(node => node.closest(TEXT_BLOCKS)),
    ...added.flatMap(node => [...node.querySelectorAll(TEXT_BLOCKS)]),
  ].filter(block => block !== null);
}

/** Stands in for a phone's text size setting, which react-native-web lacks. */
export function enlargeText(scale: number): void {
  const measure = Dimensions.get;
  Dimensions.get = name => Object.assign(measure(name), {fontScale: scale});

  new MutationObserver(changes =>
    enlarge([...new Set(changes.flatMap(blocksChangedBy))], scale),
  ).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
