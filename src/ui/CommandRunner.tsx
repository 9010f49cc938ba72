import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';

import { BusyOverlay } from './BusyOverlay';
import { DOUBLE_TAP_INTERVAL_MS, DoubleTapGuard } from './DoubleTapGuard';
import { useServices } from '../services/ServicesContext';
import { useRequiredContext } from '../services/useRequiredContext';

export interface CommandFailure {
  error: unknown;
  /** Replaces the default message, which states that saving failed. */
  message: string | undefined;
  retry(): void;
}

interface CommandControls {
  /** True from the start of a command until React has committed its result. */
  isInputLocked(): boolean;
  /** Runs `task`, which must not reject, with input locked. */
  runExclusively(task: () => Promise<void>): Promise<void>;
  setFailure(failure: CommandFailure | null): void;
}

interface CommandStatus {
  isRunning: boolean;
  failure: CommandFailure | null;
}

const ControlsContext = createContext<CommandControls | null>(null);
const StatusContext = createContext<CommandStatus | null>(null);

/** Unlike the Clock service, it does not change when the phone's clock is set. */
function getMonotonicTime(): number {
  return performance.now();
}

/** Runs one command at a time, and blocks all other input until it ends. */
export function CommandRunner({ children }: { children: ReactNode }): ReactElement {
  const { interceptBackButton } = useServices();
  const lock = useRef<{ restoreBackButton(): void } | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [finishedCount, setFinishedCount] = useState(0);
  const [failure, setFailure] = useState<CommandFailure | null>(null);

  // Unlocking in an effect keeps the screen that a command closes inert until it is replaced.
  useEffect(() => {
    lock.current?.restoreBackButton();
    lock.current = null;
  }, [finishedCount]);

  const controls: CommandControls = {
    setFailure,
    isInputLocked: () => lock.current !== null,
    async runExclusively(task) {
      lock.current = { restoreBackButton: interceptBackButton(() => undefined) };
      Keyboard.dismiss();
      setIsRunning(true);
      await task();
      setIsRunning(false);
      setFinishedCount((count) => count + 1);
    },
  };

  return (
    <ControlsContext value={controls}>
      <StatusContext value={{ isRunning, failure }}>
        <View className="flex-1">
          {children}
          {/* A command can move another control under the second tap of a double tap. */}
          {finishedCount > 0 && <DoubleTapGuard key={finishedCount} />}
          {isRunning && <BusyOverlay />}
        </View>
      </StatusContext>
    </ControlsContext>
  );
}

export function useCommandControls(): CommandControls {
  return useRequiredContext(ControlsContext, 'ControlsContext');
}

export function useCommandStatus(): CommandStatus {
  return useRequiredContext(StatusContext, 'StatusContext');
}

/**
 * Returns an event handler that runs `perform` as a command. A rejection is shown in the pinned
 * notice until the next command starts, the route changes or the calling component unmounts.
 */
export function useCommand<Parameters extends unknown[] = []>(
  perform: (...parameters: Parameters) => Promise<void>,
  failureMessage?: string,
): (...parameters: Parameters) => void {
  const { isInputLocked, runExclusively, setFailure } = useCommandControls();
  const latestPerform = useRef(perform);
  const lastRun = useRef({ startedAt: -Infinity, hasFailed: false });

  useEffect(() => {
    latestPerform.current = perform;
  });

  useEffect(
    () => () => {
      if (lastRun.current.hasFailed) setFailure(null);
    },
    [setFailure],
  );

  /** As an async function, it turns a synchronous throw into a rejection. */
  async function performLatest(parameters: Parameters): Promise<void> {
    await latestPerform.current(...parameters);
  }

  const runCommand = (...parameters: Parameters): void => {
    const startedAt = getMonotonicTime();
    const isDoubleTap = startedAt - lastRun.current.startedAt < DOUBLE_TAP_INTERVAL_MS;
    if (isInputLocked() || (isDoubleTap && !lastRun.current.hasFailed)) return;
    lastRun.current = { startedAt, hasFailed: false };
    setFailure(null);
    void runExclusively(() =>
      performLatest(parameters).catch((error: unknown) => {
        lastRun.current = { startedAt, hasFailed: true };
        setFailure({ error, message: failureMessage, retry: () => runCommand(...parameters) });
      }),
    );
  };

  return runCommand;
}
