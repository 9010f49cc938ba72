import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findLatestEntry, listEntries, type EntryOfKind } from '../../domain/timedEntry';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { GroupedCard } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { HistoryEntryEditor } from '../entries/HistoryEntryEditor';
import { HistoryEntryRow } from '../entries/HistoryEntryRow';
import { PendingEntryNotices } from '../entries/PendingEntryNotices';
import { useEntrySheets } from '../entries/useEntrySheets';
import { NoteTextField } from '../fields/AutosavedTextField';

interface ChangeDefinition {
  icon: LucideIcon;
  /** The kind and the blank text of a new entry. */
  blankValues:
    | Pick<EntryOfKind<'move'>, 'kind' | 'locationText'>
    | Pick<EntryOfKind<'providerChange'>, 'kind' | 'providerName'>;
}

const CHANGE_DEFINITIONS = {
  locationText: { icon: MapPin, blankValues: { kind: 'move', locationText: '' } },
  providerName: { icon: Users, blankValues: { kind: 'providerChange', providerName: '' } },
} satisfies Record<string, ChangeDefinition>;

/** A field that holds the first value, above the timed entries that changed it. */
export function ChangeableField({ name }: { name: keyof typeof CHANGE_DEFINITIONS }): ReactElement {
  const { icon, blankValues } = CHANGE_DEFINITIONS[name];
  const { kind } = blankValues;
  const { hint, add, current } = strings.details.changes[name];
  const { openEntry } = useEntrySheets(HistoryEntryEditor);
  const entries = useNote(useShallow((note) => listEntries(note, kind)));
  const currentEntryId = useNote((note) => findLatestEntry(note, kind)?.id);

  function addChange(): void {
    openEntry((now, id) => ({
      kind: 'history',
      openedAt: now,
      record: { ...blankValues, id, at: now, sortAt: now },
    }));
  }

  return (
    <NoteTextField name={name} isSingleLine>
      <Text color="textSecondary">{hint}</Text>
      {entries.length > 0 && (
        <GroupedCard>
          {entries.map((entry) => (
            <HistoryEntryRow
              key={entry.id}
              entry={entry}
              currentLabel={entry.id === currentEntryId ? current : undefined}
            />
          ))}
        </GroupedCard>
      )}
      <PendingEntryNotices Editor={HistoryEntryEditor} kinds={[kind]} />
      <Button label={add} icon={icon} onPress={addChange} />
    </NoteTextField>
  );
}
