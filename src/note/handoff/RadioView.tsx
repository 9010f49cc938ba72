import { type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldView } from './FieldView';
import { useHandoffInput } from './useHandoffInput';
import { getScreenNotation } from '../../formatting/formatVitals';
import { buildRadioScript } from '../../reports/radioScript';
import { ListContent } from '../../ui/ScrollContent';

export function RadioView({ header }: { header: ReactElement }): ReactElement {
  const input = useHandoffInput(getScreenNotation);
  const script = buildRadioScript(input);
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
