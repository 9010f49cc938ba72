import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEditorDispatch, useEditorState } from './EditorContext';
import { strings } from '../../../i18n/en';
import { Button } from '../../../ui/Button';
import { useEntryPersistence } from '../../entries/useEntryPersistence';

/** The buttons stay side by side at every text size, since stacking them would hide the cells. */
export function EditorFooter(): ReactElement {
  const { vitals } = strings;
  const dispatch = useEditorDispatch();
  const entry = useEditorState((state) => state.entry);
  const isKeypadShown = useEditorState((state) => state.page === 'keypad');
  const { saveEntry } = useEntryPersistence(entry, (issue) =>
    dispatch({ type: 'rejectEntry', issue }),
  );
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <Button
          label={isKeypadShown ? vitals.moreSigns : vitals.keypad}
          onPress={() => dispatch({ type: isKeypadShown ? 'showMoreSigns' : 'showKeypad' })}
        />
      </View>
      <View className="flex-1">
        <Button label={vitals.saveSet} variant="accent" icon={Check} onPress={saveEntry} />
      </View>
    </View>
  );
}
