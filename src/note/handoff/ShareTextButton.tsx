import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useHandoffInput } from './useHandoffInput';
import { getAsciiNotation } from '../../formatting/vitalsNotation';
import { strings } from '../../i18n/en';
import type { ReportInput } from '../../reports/reportInput';
import { useCommands } from '../../stores/StoresContext';
import { Button } from '../../ui/Button';
import { useShare } from '../../ui/useShare';

interface ShareTextButtonProps {
  formatText(input: ReportInput): string;
}

export function ShareTextButton({ formatText }: ShareTextButtonProps): ReactElement {
  const { readNotes } = useCommands();
  const displayedInput = useHandoffInput(getAsciiNotation);
  const shareText = useShare(async () => {
    // readNotes first retries any failed save. If it rejects, the displayed note is shared.
    const [flushedNote] = await readNotes([displayedInput.note.id]).catch(() => []);
    return formatText({ ...displayedInput, ...flushedNote });
  });
  return (
    <Button label={strings.handoff.shareText} variant="accent" icon={Share} onPress={shareText} />
  );
}
