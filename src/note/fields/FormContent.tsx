import type { ReactElement, ReactNode } from 'react';

import { ScrollContent } from '../../ui/ScrollContent';

/** Well above the gap between a label and its input, so that each pair reads as one field. */
const FIELD_GAP = 20;

export function FormContent({ children }: { children: ReactNode }): ReactElement {
  return <ScrollContent gap={FIELD_GAP}>{children}</ScrollContent>;
}
