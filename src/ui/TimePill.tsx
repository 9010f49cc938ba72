import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const MAX_SCALE = 1.3;

interface TimePillProps {
  /** With `time` and `date`, forms the accessible name: "Time, 14:52". */
  label: string;
  time: string;
  /** A line above `time`, for a day that is not obvious. */
  date?: string | null;
  onPress(): void;
}

/** Shows an entry's time at the end of a sheet's header. */
export function TimePill({ label, time, date, onPress }: TimePillProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <Touchable
      aria-label={`${label}, ${date ? `${date} ${time}` : time}`}
      className={`items-center justify-center rounded-[28px] border border-outline bg-surfaceRaised ${date ? '' : 'flex-row gap-1.5'} ${isNarrow ? 'px-2.5' : 'px-3.5'}`}
      onPress={onPress}
    >
      {date ? (
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_SCALE}>
          {date}
        </Text>
      ) : (
        !isNarrow && <Icon icon={Clock} size={20} />
      )}
      <Text variant="label" maxFontSizeMultiplier={MAX_SCALE}>
        {time}
      </Text>
    </Touchable>
  );
}
