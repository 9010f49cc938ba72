import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const VARIANTS = {
  accent: { className: 'border-accent bg-accent', color: 'onAccent' },
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  outline: { className: 'border-outline', color: 'text' },
  danger: { className: 'border-danger bg-danger', color: 'onDanger' },
  dangerOutline: { className: 'border-outline', color: 'danger' },
} as const;

const DISABLED_APPEARANCE = {
  className: 'border-dashed border-divider',
  color: 'textSecondary',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Defaults to `label`. */
  accessibleName?: string;
  accessibilityHint?: string;
  disabled?: boolean;
}

export function Button({
  label,
  variant = 'outline',
  icon,
  accessibleName = label,
  ...props
}: ButtonProps): ReactElement {
  const { className, color } = props.disabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const { isNarrow } = useLayout();
  return (
    <Touchable
      aria-label={accessibleName}
      className={`min-h-button flex-row items-center justify-center gap-1.5 rounded-[30px] border px-2 py-1 ${className}`}
      {...props}
    >
      {icon && !isNarrow && <Icon icon={icon} color={color} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface InlineButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  icon?: LucideIcon;
  accessibilityHint?: string;
  onPress(): void;
}

/** A pill as wide as its label, for a row or a header. */
export function InlineButton({
  label,
  icon,
  accessibleName = label,
  ...props
}: InlineButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibleName}
      className={`flex-row items-center justify-center gap-1.5 rounded-[28px] border border-outline bg-surface ${icon ? 'px-3.5' : 'px-5'}`}
      {...props}
    >
      {icon && <Icon icon={icon} />}
      <Text variant="label" className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

const ICON_BUTTON_VARIANTS = {
  outline: { className: 'border border-divider bg-surface', color: 'text' },
  tinted: { className: 'bg-accentSubtle', color: 'accent' },
  onTint: { className: 'bg-surface', color: 'accent' },
} as const;

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  /** `onTint` is for a button on a subtle card, where `tinted` would have no edge. */
  variant?: keyof typeof ICON_BUTTON_VARIANTS;
  accessibilityHint?: string;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  variant = 'outline',
  ...props
}: IconButtonProps): ReactElement {
  const { className, color } = ICON_BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={`h-target w-target items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Icon icon={icon} color={props.disabled ? 'outline' : color} size={26} />
    </Touchable>
  );
}
