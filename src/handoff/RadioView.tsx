import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getScreenNotation } from '../i18n/formatVitals';
import { ListContent } from '../ui/ScrollContent';
import { FieldView } from './FieldView';
import { buildRadioScript } from './radioScript';
import { useHandoffInput } from './useHandoffInput';

export function RadioView({ header }: { header: ReactElement }): ReactElement {
  const input = useHandoffInput(getScreenNotation);
  const script = useMemo(() => buildRadioScript(input), [input]);
  return (
    <ListContent
      gap={12}
      data={script}
      renderItem={({ item, index }) => (
        <View className={index === 0 ? '' : 'border-t border-divider pt-3'}>
          <FieldView {...item} />
        </View>
      )}
      ListHeaderComponent={header}
    />
  );
}
