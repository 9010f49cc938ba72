import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eraser from 'lucide-react-native/icons/eraser';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { useEditorDispatch, useEditorState } from './EditorContext';
import { strings } from '../../../i18n/en';
import { Keypad, type CommandKey, type KeypadKey } from '../../../ui/Keypad';
import { useSheets } from '../../../ui/SheetHost';
import { CountSheet } from '../count/CountSheet';

export function EditorKeypad({ onKeyPressed }: { onKeyPressed?(): void }): ReactElement {
  const { openSheet } = useSheets();
  const dispatch = useEditorDispatch();
  const countedMetric = useEditorState(({ activeCell }) =>
    activeCell === 'hr' || activeCell === 'rr' ? activeCell : null,
  );
  const replaceText = (text: string): void => dispatch({ type: 'replaceCellText', text });

  function handleKey(key: KeypadKey): void {
    dispatch({ type: 'pressKey', key });
    onKeyPressed?.();
  }

  const primary: CommandKey = {
    label: strings.keypad.next,
    icon: ArrowRight,
    onPress: () => dispatch({ type: 'selectNextCell' }),
  };
  const secondary: CommandKey = countedMetric
    ? {
        label: strings.keypad.count,
        icon: Timer,
        onPress: () =>
          openSheet(
            <CountSheet metric={countedMetric} onAccept={(rate) => replaceText(String(rate))} />,
          ),
      }
    : { label: strings.common.clear, icon: Eraser, onPress: () => replaceText('') };

  return <Keypad hasDecimalPoint onKey={handleKey} commandKeys={{ primary, secondary }} />;
}
