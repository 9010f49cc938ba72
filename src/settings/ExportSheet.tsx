import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactElement } from 'react';

import { buildExport } from './buildExport';
import { ExportPartsSheet } from './ExportPartsSheet';
import { listNotesByPeriod, type ExportPeriod, type PeriodNotes } from './exportPeriods';
import { ReadFailureNotice } from './ReadFailureNotice';
import { createTimeFormat } from '../formatting/formatTime';
import { getAsciiNotation } from '../formatting/vitalsNotation';
import { strings } from '../i18n/en';
import { useServices } from '../services/ServicesContext';
import { selectKeptFileCount } from '../stores/databaseStore';
import {
  useCommands,
  useDatabase,
  useDeviceUtcOffset,
  useNow,
  useSetting,
} from '../stores/StoresContext';
import { useDatabaseQuery } from '../stores/useDatabaseQuery';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { EmptyState } from '../ui/EmptyState';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { useSheets } from '../ui/SheetHost';
import { Text } from '../ui/Text';
import { useShare } from '../ui/useShare';

const labels = strings.noteExport;

function PeriodSummary({ startsAt, noteIds }: PeriodNotes): ReactElement {
  const timeFormat = createTimeFormat(useDeviceUtcOffset(), useNow());
  return (
    <Card tone="deep" className="gap-0.5 p-4">
      <Text variant="label" color="onDeepAccent">
        {startsAt === null ? labels.allNotes : labels.since(timeFormat.formatFullDate(startsAt))}
      </Text>
      <Text variant="title" color="onDeep">
        {strings.settings.noteCount(noteIds.length)}
      </Text>
      <Text color="onDeepSecondary">
        {noteIds.length > 0 ? labels.contents : labels.emptyPeriod}
      </Text>
    </Card>
  );
}

/** Shares one complete text directly. Several parts, or an omission, get a sheet first. */
function ShareButton({ noteIds }: { noteIds: string[] }): ReactElement {
  const { clock } = useServices();
  const { readNotes } = useCommands();
  const { openSheet } = useSheets();
  const notation = getAsciiNotation(useSetting('tempUnit'));
  const shareNotes = useShare(async () => {
    const noteExport = await buildExport(noteIds, { readNotes, notation, now: clock.getNow() });
    const { parts, unreadableNoteCount } = noteExport;
    if (parts.length === 1 && unreadableNoteCount === 0) return parts.join('');
    openSheet(<ExportPartsSheet {...noteExport} />);
    return null;
  });
  return (
    <Button
      label={labels.shareNotes(noteIds.length)}
      variant="accent"
      icon={Share}
      disabled={noteIds.length === 0}
      onPress={shareNotes}
    />
  );
}

export function ExportSheet(): ReactElement {
  const { clock } = useServices();
  const { listNoteIds } = useCommands();
  const keptFileCount = useDatabase(selectKeptFileCount);
  const [selectedPeriod, setSelectedPeriod] = useState<ExportPeriod>('today');
  const { value: periods, failureReason } = useDatabaseQuery(
    useCallback(() => listNotesByPeriod(listNoteIds, clock), [listNoteIds, clock]),
  );
  const selection = periods?.find(({ period }) => period === selectedPeriod);
  const hasNotes = periods?.some(({ noteIds }) => noteIds.length > 0);

  return (
    <Sheet
      title={labels.title}
      footer={hasNotes && selection && <ShareButton noteIds={selection.noteIds} />}
    >
      <ScrollContent>
        {failureReason && (
          <ReadFailureNotice message={strings.recovery.readFailedTitle} reason={failureReason} />
        )}
        {hasNotes === false && (
          <EmptyState icon={Share} title={labels.emptyTitle} body={labels.emptyBody} />
        )}
        {hasNotes && periods && selection && (
          <>
            <Field label={labels.period}>
              <ChoiceGroup
                label={labels.period}
                maxColumnCount={2}
                choices={periods.map(({ period, noteIds }) => ({
                  value: period,
                  label: labels.periodWithCount(labels.periods[period], noteIds.length),
                }))}
                selectedValue={selectedPeriod}
                onSelect={setSelectedPeriod}
              />
            </Field>
            <PeriodSummary {...selection} />
          </>
        )}
        {keptFileCount > 0 && <Notice message={labels.keptFilesOmitted(keptFileCount)} />}
      </ScrollContent>
    </Sheet>
  );
}
