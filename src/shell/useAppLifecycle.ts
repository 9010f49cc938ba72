import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useCommands } from '../stores/StoresContext';

export function useAppLifecycle(): void {
  const commands = useCommands();

  useEffect(() => {
    commands.startApp();
    commands.enterForeground();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') commands.enterForeground();
      else if (appState === 'background') void commands.enterBackground();
      else void commands.leaveForeground();
    });
    return () => {
      subscription.remove();
      void commands.leaveForeground();
    };
  }, [commands]);
}
