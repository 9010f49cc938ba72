import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { interceptBackButton } from '../../src/services/device/backButton';
import { ServicesContext } from '../../src/services/ServicesContext';
import { Button } from '../../src/ui/Button';
import { CommandRunner, useCommand } from '../../src/ui/CommandRunner';
import { useSheets } from '../../src/ui/SheetHost';
import { ThemeRoot } from '../../src/ui/theme';
import { pressControl } from '../support/actions';
import { configureDevice, type DeviceOptions } from '../support/device';
import { runAndFlush } from '../support/time';

export const SMALL_WINDOW = { width: 320, height: 568 };

const SERVICES = { interceptBackButton, playHaptic: jest.fn(), setSystemAppearance: jest.fn() };

let resolveCommand: (() => void) | undefined;

function CommandButton(): ReactElement {
  const runCommand = useCommand(() => new Promise((resolve) => (resolveCommand = resolve)));
  return <Button label="Start command" onPress={runCommand} />;
}

function Providers({ children }): ReactElement {
  return (
    <ServicesContext value={SERVICES}>
      <GestureHandlerRootView>
        <ThemeRoot theme="Dark">
          <CommandRunner>
            <CommandButton />
            {children}
          </CommandRunner>
        </ThemeRoot>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Renders `element` in the Dark theme with fake timers, without stores or a navigator. */
export function renderComponent(element: ReactElement, device: DeviceOptions = {}): void {
  jest.useFakeTimers();
  configureDevice(device);
  render(element, { wrapper: Providers });
}

/** Starts a command that runs until `finishCommand` is called. */
export function startCommand(): Promise<void> {
  return pressControl('Start command');
}

export function finishCommand(): Promise<void> {
  return runAndFlush(resolveCommand);
}

export function OpenSheetButton({ label = 'Open', sheet }): ReactElement {
  const { openSheet } = useSheets();
  return <Button label={label} onPress={() => openSheet(sheet)} />;
}

export function querySheet(title: string) {
  return screen.queryByRole('heading', { name: title });
}
