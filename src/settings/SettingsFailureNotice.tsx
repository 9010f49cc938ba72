import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../stores/StoresContext';
import { FailureNotice } from '../ui/Notice';

export function SettingsFailureNotice(): ReactElement {
  const { hasSaveFailed, saveSettings } = useStore(useStores().settingsStore);
  return <FailureNotice hasFailed={hasSaveFailed} retry={saveSettings} />;
}
