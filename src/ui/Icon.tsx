import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useColors, type ColorName } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactElement {
  return <Glyph color={useColors()[color]} size={size} strokeWidth={2.25} />;
}
