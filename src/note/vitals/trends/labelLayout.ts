/** Chart labels scale less than body text, so that several fit across a phone. */
export const MAX_LABEL_SCALE = 1.3;

const LINE_HEIGHT = 24;
/** The width of the widest digit of the `label` variant. */
const CHARACTER_WIDTH = 11.5;
/** Shorter labels take this width too, so that two neighbors do not read as one number. */
const MIN_CHARACTER_COUNT = 3;

export interface LabelBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The width of the charts, and the text scale of their labels. */
export interface ChartFrame {
  width: number;
  labelScale: number;
}

export function getLabelHeight({ labelScale }: ChartFrame): number {
  return LINE_HEIGHT * labelScale;
}

/** A box for `lines`, centered on `x` as far as the edges of `frame` allow. */
export function createLabelBox(
  lines: string[],
  x: number,
  top: number,
  frame: ChartFrame,
): LabelBox {
  const characterCount = Math.max(MIN_CHARACTER_COUNT, ...lines.map((line) => line.length));
  const width = Math.ceil(characterCount * CHARACTER_WIDTH * frame.labelScale) + 2;
  const left = Math.max(0, Math.min(x - width / 2, frame.width - width));
  return { left, top, width, height: lines.length * getLabelHeight(frame) };
}

export function areBoxesOverlapping(first: LabelBox, second: LabelBox): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** Drops each label that overlaps an earlier one of `labels`, which are in priority order. */
export function removeOverlappingLabels<Label extends { box: LabelBox }>(labels: Label[]): Label[] {
  const retainedLabels: Label[] = [];
  for (const label of labels) {
    if (!retainedLabels.some(({ box }) => areBoxesOverlapping(box, label.box)))
      retainedLabels.push(label);
  }
  return retainedLabels;
}
