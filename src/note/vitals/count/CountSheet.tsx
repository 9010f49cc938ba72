import { millisecondsInSecond } from 'date-fns/constants';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { CountDialSheet } from './CountDialSheet';
import type { CountSession } from './countSession';
import { strings } from '../../../i18n/en';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Sheet } from '../../../ui/Sheet';
import { useSheets } from '../../../ui/SheetHost';
import { Text } from '../../../ui/Text';
import { usePatientHeader } from '../../useNoteFormat';

const DURATIONS_SECONDS = [15, 30, 60];

/**
 * The first step of a count. Each step replaces the sheet of the previous one, so the sheet host's
 * double-tap guard applies between all of them.
 */
export function CountSheet({
  metric,
  onAccept,
}: Pick<CountSession, 'metric' | 'onAccept'>): ReactElement {
  const { clock } = useServices();
  const { replaceSheet } = useSheets();

  function startCount(durationSeconds: number): void {
    const session: CountSession = {
      metric,
      onAccept,
      durationSeconds,
      endsAt: clock.getNow() + durationSeconds * millisecondsInSecond,
      restartSheet: <CountSheet metric={metric} onAccept={onAccept} />,
    };
    replaceSheet(<CountDialSheet session={session} />);
  }

  return (
    <Sheet {...usePatientHeader()} title={strings.count.titles[metric]}>
      <ScrollContent gap={10}>
        <Text color="textSecondary">{strings.count.chooseDuration}</Text>
        {DURATIONS_SECONDS.map((durationSeconds) => (
          <Button
            key={durationSeconds}
            variant="primary"
            icon={Timer}
            label={strings.count.duration(durationSeconds)}
            onPress={() => startCount(durationSeconds)}
          />
        ))}
      </ScrollContent>
    </Sheet>
  );
}
