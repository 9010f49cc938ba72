import type { ReactElement } from 'react';

import { FieldView } from './FieldView';
import { useHandoffInput } from './useHandoffInput';
import { getScreenNotation } from '../../formatting/vitalsNotation';
import { strings } from '../../i18n/en';
import { buildRadioReport } from '../../reports/radio/buildRadioReport';
import { formatRadioScript } from '../../reports/radio/radioScript';
import { ListContent } from '../../ui/ScrollContent';
import { NoteScreen } from '../NoteScreen';

export function RadioView({ tabs }: { tabs: ReactElement }): ReactElement {
  const input = useHandoffInput(getScreenNotation);
  const script = formatRadioScript(buildRadioReport(input, strings.radio.spoken));
  return (
    <NoteScreen title={strings.handoff.title} tabs={tabs} isHandoff footer={null}>
      <ListContent
        data={[{ heading: script.title, lines: script.leadLines }, ...script.sections]}
        renderItem={({ item }) => <FieldView label={item.heading} value={item.lines.join('\n')} />}
      />
    </NoteScreen>
  );
}
