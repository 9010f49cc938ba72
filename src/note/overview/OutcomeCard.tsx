import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import type { Outcome } from '../../domain/fields';
import { strings } from '../../i18n/en';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { GroupedCard } from '../../ui/Card';
import { LinkRow } from '../../ui/CardRows';
import { useNoteTimeFormat } from '../useNoteFormat';

export function OutcomeCard({ outcome }: { outcome: Outcome }): ReactElement {
  const noteId = useNoteId();
  const outcomeAt = useNote((note) => note.evacuation.outcomeAt);
  const party = useNote((note) => note.evacuation.outcomeParty.trim());
  const { formatRecentTime } = useNoteTimeFormat();
  const label = strings.evacuation.outcomes[outcome];
  return (
    <GroupedCard>
      <LinkRow
        icon={Flag}
        title={outcomeAt === null ? label : `${label}, ${formatRecentTime(outcomeAt)}`}
        subtitle={party || undefined}
        onPress={() => openNotePage(noteId, 'evacuation')}
      />
    </GroupedCard>
  );
}
