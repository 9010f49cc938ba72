import { useEffect } from 'react';

import { getScreenNotation } from '../../../formatting/vitalsNotation';
import type { ReportInput } from '../../../reports/reportInput';
import { useCommands } from '../../../stores/StoresContext';
import { useHandoffInput } from '../useHandoffInput';

/** A report states its own time, so it must not lag behind a clock that was changed this minute. */
export function useRadioInput(): ReportInput {
  const { refreshClock } = useCommands();
  useEffect(() => refreshClock(), [refreshClock]);
  return useHandoffInput(getScreenNotation);
}
