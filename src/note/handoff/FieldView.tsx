import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HandoffField } from '../../reports/handoffModel';
import { Text, type TextColor } from '../../ui/Text';

/** The text colors on each tone of Card. */
const TONE_COLORS = {
  surface: { label: 'textSecondary', value: 'text' },
  deep: { label: 'onDeepAccent', value: 'onDeep' },
  subtle: { label: 'accent', value: 'text' },
} satisfies Record<string, { label: TextColor; value: TextColor }>;

interface ToneProps {
  tone?: keyof typeof TONE_COLORS;
}

export function FieldView({
  label,
  value,
  details = [],
  isMissing,
  tone = 'surface',
}: HandoffField & ToneProps): ReactElement {
  const colors = TONE_COLORS[tone];
  return (
    <View accessible className="max-w-full shrink">
      <Text color={colors.label}>{label}</Text>
      <Text
        variant={isMissing ? 'input' : 'handoff'}
        color={isMissing ? colors.label : colors.value}
      >
        {value}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="input" color={colors.value}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

/** Short fields share a row, and a long one takes a row of its own. */
export function FieldList({ fields, tone }: { fields: HandoffField[] } & ToneProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-7 gap-y-3">
      {fields.map((field, index) => (
        <FieldView key={index} {...field} tone={tone} />
      ))}
    </View>
  );
}
