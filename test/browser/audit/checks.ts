// Each function runs in the page, so it can refer to nothing outside its own body.

export interface AuditScope {
  /** Every rendered element of the top layer. */
  elements: Element[];
  controls: Element[];
  /** The elements that draw text themselves, inputs included. */
  textElements: Element[];
  controlSelector: string;
  describe(element: Element): string;
}

export function createAuditScope(layer: Element): AuditScope {
  const controlSelector =
    'button, input, textarea, a, [role=button], [role=radio], [role=tab], [role=link]';
  const elements = [...layer.querySelectorAll('*')].filter((element) => element.checkVisibility());
  const drawsText = (element: Element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
  return {
    elements,
    controls: elements.filter((element) => element.matches(controlSelector)),
    textElements: elements.filter(drawsText),
    controlSelector,
    describe: (element) =>
      JSON.stringify((element.ariaLabel ?? element.textContent ?? '').slice(0, 40)),
  };
}

export function findSmallTargets({ controls, describe }: AuditScope) {
  const minTargetSize = 56;
  return controls.flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    const isSmall = Number(Math.min(width, height).toFixed(1)) < minTargetSize;
    const size = `${width.toFixed(1)}x${height.toFixed(1)}`;
    return isSmall ? [`small target: ${describe(control)} is ${size}`] : [];
  });
}

export function findSmallText({ textElements, describe }: AuditScope) {
  const minFontSize = 18;
  return textElements.flatMap((element) => {
    const styles = [getComputedStyle(element)];
    if (element.matches('[placeholder]')) styles.push(getComputedStyle(element, '::placeholder'));
    const scale = element instanceof SVGGraphicsElement ? (element.getScreenCTM()?.a ?? 1) : 1;
    const fontSize = scale * Math.min(...styles.map((style) => parseFloat(style.fontSize)));
    return fontSize < minFontSize ? [`small text: ${describe(element)} is ${fontSize} px`] : [];
  });
}

export function findLowContrast({ textElements, describe }: AuditScope) {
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
      ? [`low contrast: ${describe(element)} is ${contrast.toFixed(2)}:1`]
      : [];
  });
}

export function findOverflowingBoxes({ elements, controls, describe }: AuditScope) {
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
  const sidewaysScrollViews = elements.filter(
    (element) =>
      element.scrollWidth > element.clientWidth + 1 &&
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowX),
  );
  return [
    ...offscreenControls.map((control) => `overflow: ${describe(control)} leaves the screen`),
    ...sidewaysScrollViews.map((element) => `overflow: ${describe(element)} scrolls sideways`),
  ];
}

export function findOverflowingWords({ textElements, controlSelector, describe }: AuditScope) {
  const maxOrdinaryWordLength = 16;
  const range = document.createRange();

  /** The element's control, or else every ancestor that clips it. */
  function listBoundingElements(element: Element) {
    const control = element.closest(controlSelector);
    const boundingElements = control ? [control] : [];
    let ancestor: Element | null = element;
    for (; ancestor && ancestor !== control; ancestor = ancestor.parentElement) {
      if (getComputedStyle(ancestor).overflowX !== 'visible') boundingElements.push(ancestor);
    }
    return boundingElements;
  }

  function listWords(element: Element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/[^\s-]+/g)].map(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return { word, fragments: [...range.getClientRects()].filter(({ width }) => width > 0) };
      }),
    );
  }

  return textElements.flatMap((element) => {
    const findings = [];
    const words = listWords(element);
    const bounds = listBoundingElements(element).map((bound) => bound.getBoundingClientRect());
    const isOutOfBounds = ({ left, right }: DOMRect) =>
      bounds.some((bound) => left < bound.left - 1 || right > bound.right + 1);
    if (words.some(({ fragments }) => fragments.some(isOutOfBounds))) {
      findings.push(`overflow: ${describe(element)} is clipped or spills sideways`);
    }

    const controlBox = element.closest(controlSelector)?.getBoundingClientRect();
    const { top, bottom } = element.getBoundingClientRect();
    if (controlBox && (top < controlBox.top - 1 || bottom > controlBox.bottom + 1)) {
      findings.push(`overflow: ${describe(element)} is taller than its control`);
    }

    for (const { word, fragments } of words) {
      const lineCount = new Set(fragments.map((fragment) => Math.round(fragment.top))).size;
      if (lineCount > 1 && word.length <= maxOrdinaryWordLength) {
        findings.push(`broken word: "${word}" in ${describe(element)}`);
      }
    }
    return findings;
  });
}
