import { strings } from '../i18n/en';
import { useCommands } from '../stores/StoresContext';
import { useCommand } from '../ui/CommandRunner';

/** Returns an event handler that switches to another database file, as a command. */
export function useFileSwitch(onSwitched?: () => void): (fileNumber: number) => void {
  const { switchFile } = useCommands();
  return useCommand(
    (fileNumber: number) => switchFile(fileNumber).then(onSwitched),
    strings.recovery.switchFailed,
  );
}
