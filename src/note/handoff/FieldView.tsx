import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HandoffField } from '../../reports/handoffModel';
import { Text } from '../../ui/Text';

export function FieldView({ label, value, detail, isGap }: HandoffField): ReactElement {
  return (
    <View accessible className="max-w-full">
      <Text color="textSecondary">{label}</Text>
      <Text variant="handoff" color={isGap ? 'textSecondary' : 'text'}>
        {value}
      </Text>
      {detail ? <Text variant="input">{detail}</Text> : null}
    </View>
  );
}

/** Short fields share a row, and a long one takes a row of its own. */
export function FieldList({ fields }: { fields: HandoffField[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-6 gap-y-3">
      {fields.map((field, index) => (
        <FieldView key={index} {...field} />
      ))}
    </View>
  );
}
