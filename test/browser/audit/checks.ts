// Each function runs in the page, so it can refer to nothing outside its own body.

export interface AuditScope {
  /** Every rendered element of the top layer. */
  elements: Element[];
  controls: Element[];
  /** The elements that draw text themselves, inputs included. */
  textElements: Element[];
  controlSelector: string;
  /** Matches the text that may end in an ellipsis after its last permitted line. */
  truncatableText: RegExp | undefined;
  describeElement(element: Element): string;
}

export function createAuditScope(layer: Element, truncatableText?: RegExp): AuditScope {
  const controlSelector =
    'button, input, textarea, a, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';
  const elements = [...layer.querySelectorAll('*')].filter((element) => element.checkVisibility());
  const hasOwnText = (element: Element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
  return {
    elements,
    controls: elements.filter((element) => element.matches(controlSelector)),
    textElements: elements.filter(hasOwnText),
    controlSelector,
    truncatableText,
    describeElement: (element) =>
      JSON.stringify((element.ariaLabel ?? element.textContent ?? '').slice(0, 40)),
  };
}

export function findSmallTargets({ controls, describeElement }: AuditScope) {
  const minTargetSize = 56;
  return controls.flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    const isSmall = Number(Math.min(width, height).toFixed(1)) < minTargetSize;
    const size = `${width.toFixed(1)}x${height.toFixed(1)}`;
    return isSmall ? [`small target: ${describeElement(control)} is ${size}`] : [];
  });
}

export function findSmallText({ textElements, describeElement }: AuditScope) {
  const minFontSize = 18;
  return textElements.flatMap((element) => {
    const styles = [getComputedStyle(element)];
    if (element.matches('[placeholder]')) styles.push(getComputedStyle(element, '::placeholder'));
    const scale = element instanceof SVGGraphicsElement ? (element.getScreenCTM()?.a ?? 1) : 1;
    const fontSize = scale * Math.min(...styles.map((style) => parseFloat(style.fontSize)));
    return fontSize < minFontSize
      ? [`small text: ${describeElement(element)} is ${fontSize} px`]
      : [];
  });
}

export function findLowContrast({ textElements, describeElement }: AuditScope) {
  const minContrast = 7;
  type Color = number[];

  function parseColor(cssColor: string): Color {
    const [red = 0, green = 0, blue = 0, alpha = 1] = cssColor.match(/[\d.]+/g)?.map(Number) ?? [];
    return [red * alpha, green * alpha, blue * alpha, alpha];
  }

  /** Paints `color` over the element and its ancestors. Colors are premultiplied by alpha. */
  function compositeColor(color: Color, element: Element | null): Color {
    if (!element) return color;
    const { backgroundColor, opacity } = getComputedStyle(element);
    const background = parseColor(backgroundColor);
    const paintedColor = color.map(
      (channel, index) => (channel + background[index] * (1 - color[3])) * Number(opacity),
    );
    return compositeColor(paintedColor, element.parentElement);
  }

  function getLuminance(color: Color) {
    const [red, green, blue] = color
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  return textElements.flatMap((element) => {
    const pseudoElement = element.matches(':placeholder-shown') ? '::placeholder' : null;
    const style = getComputedStyle(element, pseudoElement);
    const color = parseColor(element instanceof SVGElement ? style.fill : style.color);
    const foreground = getLuminance(compositeColor(color, element)) + 0.05;
    const background = getLuminance(compositeColor([0, 0, 0, 0], element)) + 0.05;
    const contrast = Math.max(foreground / background, background / foreground);
    return contrast < minContrast
      ? [`low contrast: ${describeElement(element)} is ${contrast.toFixed(2)}:1`]
      : [];
  });
}

export function findOverflowingBoxes({ elements, controls, describeElement }: AuditScope) {
  /** A swiped row is moved past the edge on purpose, so translation does not count. */
  function getTranslationX(element: Element | null): number {
    if (!element) return 0;
    const { m41 } = new DOMMatrix(getComputedStyle(element).transform);
    return m41 + getTranslationX(element.parentElement);
  }

  const offscreenControls = controls.filter((control) => {
    const { left, right } = control.getBoundingClientRect();
    const translationX = getTranslationX(control);
    return left - translationX < -1 || right - translationX > innerWidth + 1;
  });
  const horizontalScrollViews = elements.filter(
    (element) =>
      element.scrollWidth > element.clientWidth + 1 &&
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowX),
  );
  return [
    ...offscreenControls.map(
      (control) => `overflow: ${describeElement(control)} exceeds the viewport`,
    ),
    ...horizontalScrollViews.map(
      (element) => `overflow: ${describeElement(element)} scrolls horizontally`,
    ),
  ];
}

export function findOverflowingText({
  textElements,
  controlSelector,
  describeElement,
}: AuditScope) {
  const range = document.createRange();

  /** The element's control, and every ancestor inside it that clips the element. */
  function listBoundingElements(element: Element) {
    const control = element.closest(controlSelector);
    const boundingElements = control ? [control] : [];
    let ancestor: Element | null = element;
    for (; ancestor && ancestor !== control; ancestor = ancestor.parentElement) {
      if (getComputedStyle(ancestor).overflowX !== 'visible') boundingElements.push(ancestor);
    }
    return boundingElements;
  }

  /** Whitespace is excluded, because it may extend past the end of a line. */
  function listWordRects(element: Element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return [...range.getClientRects()].filter(({ width }) => width > 0);
      }),
    );
  }

  return textElements.flatMap((element) => {
    const findings = [];
    const bounds = listBoundingElements(element).map((bound) => bound.getBoundingClientRect());
    const isOutOfBounds = ({ left, right }: DOMRect) =>
      bounds.some((bound) => left < bound.left - 1 || right > bound.right + 1);
    if (listWordRects(element).some(isOutOfBounds)) {
      findings.push(`overflow: ${describeElement(element)} exceeds its horizontal bounds`);
    }

    const controlBox = element.closest(controlSelector)?.getBoundingClientRect();
    const { top, bottom } = element.getBoundingClientRect();
    if (controlBox && (top < controlBox.top - 1 || bottom > controlBox.bottom + 1)) {
      findings.push(`overflow: ${describeElement(element)} is taller than its control`);
    }
    return findings;
  });
}

/** Finds text with a line limit that hides lines, or inside an ancestor that clips it vertically. */
export function findTruncatedText({ textElements, truncatableText, describeElement }: AuditScope) {
  function hasHiddenLines(element: Element) {
    const { overflowY, fontSize } = getComputedStyle(element);
    // A tight line height also makes scrollHeight exceed clientHeight, by less than this.
    const tolerance = parseFloat(fontSize) / 2;
    const isClipping = ['hidden', 'clip'].includes(overflowY);
    return isClipping && element.scrollHeight > element.clientHeight + tolerance;
  }

  /** The search ends at the first scroll view, since scrolling reveals its content. */
  function isClippedByAncestor(element: Element) {
    const { top, bottom } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowY } = getComputedStyle(ancestor);
      if (overflowY === 'visible') continue;
      if (['auto', 'scroll'].includes(overflowY)) return false;
      const bounds = ancestor.getBoundingClientRect();
      if (top < bounds.top - 1 || bottom > bounds.bottom + 1) return true;
    }
    return false;
  }

  const isTruncatable = (element: Element) => truncatableText?.test(element.textContent ?? '');
  return textElements
    .filter(
      (element) =>
        (hasHiddenLines(element) && !isTruncatable(element)) || isClippedByAncestor(element),
    )
    .map((element) => `truncated text: ${describeElement(element)}`);
}

/** Finds a word or number on two lines, also when it consists of several nodes, as 124/82 can. */
export function findSplitWords({ textElements, describeElement }: AuditScope) {
  const maxWordLength = 16;
  const minLineOffsetRatio = 0.65;
  // A line may break after a hyphen, except inside a date or after a minus sign.
  const wordPattern = /(?:[^\s-]|(?<![a-z])-(?=\d))+/gi;
  const range = document.createRange();

  const isInline = (node: Node) =>
    node instanceof Element && node.tagName !== 'BR' && getComputedStyle(node).display === 'inline';
  const getBlock = (element: Element): Element =>
    isInline(element) && element.parentElement ? getBlock(element.parentElement) : element;

  /** One entry per UTF-16 unit. A child that is not inline counts as one space. */
  function listCharacters(parent: Node): { value: string; node: Node; offset: number }[] {
    return [...parent.childNodes].flatMap((node) => {
      if (node instanceof Text)
        return node.data.split('').map((value, offset) => ({ value, node, offset }));
      return isInline(node) ? listCharacters(node) : [{ value: ' ', node, offset: 0 }];
    });
  }

  return [...new Set(textElements.map(getBlock))].flatMap((block) => {
    const characters = listCharacters(block);
    const text = characters.map(({ value }) => value).join('');
    return [...text.matchAll(wordPattern)].flatMap(({ 0: word, index }) => {
      if (word.length > maxWordLength) return [];
      const first = characters[index];
      const last = characters[index + word.length - 1];
      range.setStart(first.node, first.offset);
      range.setEnd(last.node, last.offset + 1);
      const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
      // Rectangles on one line can differ in font size, so their top edges need not be equal.
      const isSplit = rects.some(
        ({ top }) => top > rects[0].top + rects[0].height * minLineOffsetRatio,
      );
      return isSplit ? [`split word: "${word}" in ${describeElement(block)}`] : [];
    });
  });
}
