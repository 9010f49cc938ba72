import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** A statement about the record. It has no fill, because a tinted card marks an Ongoing entry. */
export function ReportNotice({ message }: { message: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Info} color="accent" />
      <Text variant="label" color="accent" className="shrink">
        {message}
      </Text>
    </View>
  );
}
