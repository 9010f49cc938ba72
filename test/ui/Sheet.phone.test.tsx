import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useCommandStatus } from '../../src/ui/CommandRunner';
import { ConfirmationSheet } from '../../src/ui/ConfirmationSheet';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/DoubleTapGuard';
import { PinnedNoticeContext } from '../../src/ui/PinnedNoticeContext';
import { Sheet } from '../../src/ui/Sheet';
import { SheetHost } from '../../src/ui/SheetHost';
import { Text } from '../../src/ui/Text';
import { pressControl, pressElement } from '../support/actions';
import { pressAndroidBack } from '../support/device';
import { advanceTimers, runAndFlush } from '../support/time';
import { OpenSheetButton, querySheet, renderComponent, startCommand } from './renderComponent';

const HIDDEN = { includeHiddenElements: true };

function FailureMessage() {
  const { failure } = useCommandStatus();
  return failure && <Text>{failure.message}</Text>;
}

function Host({ sheet, isActive = true, onOpenChange }) {
  return (
    <PinnedNoticeContext value={<FailureMessage />}>
      <SheetHost isActive={isActive} onOpenChange={onOpenChange}>
        <OpenSheetButton sheet={sheet} />
      </SheetHost>
    </PinnedNoticeContext>
  );
}

async function openSheet(sheet, hostProps = {}): Promise<void> {
  renderComponent(<Host sheet={sheet} {...hostProps} />);
  await pressControl('Open');
}

function dragSheet(translationY: number): Promise<void> {
  return runAndFlush(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY },
    ]),
  );
}

const DISMISSALS = {
  Close: () => pressControl('Close'),
  'the scrim': () => pressElement(screen.getByTestId('sheet-scrim', HIDDEN)),
  'a drag': () => dragSheet(150),
  'the escape gesture': () =>
    runAndFlush(() => fireEvent(screen.getByLabelText('Weight'), 'accessibilityEscape')),
  ...(Platform.OS === 'android' && { "Android's Back": pressAndroidBack }),
};

describe.each(Object.entries(DISMISSALS))('dismissal by %s', (_name, dismissSheet) => {
  it('closes the sheet', async () => {
    await openSheet(<Sheet title="Weight" />);

    await dismissSheet();

    expect(querySheet('Weight')).toBeNull();
  });

  it('calls onDismiss instead of closing', async () => {
    const onDismiss = jest.fn();
    await openSheet(<Sheet title="Weight" onDismiss={onDismiss} />);

    await dismissSheet();

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(querySheet('Weight')).toBeVisible();
  });

  it('is ignored while a command runs', async () => {
    await openSheet(<Sheet title="Weight" />);
    await startCommand();

    await dismissSheet();

    expect(querySheet('Weight')).toBeVisible();
  });
});

it('stays open after a short drag', async () => {
  await openSheet(<Sheet title="Weight" />);

  await dragSheet(40);

  expect(querySheet('Weight')).toBeVisible();
});

if (Platform.OS === 'android') {
  it("closes only the top sheet on Android's Back", async () => {
    await openSheet(
      <Sheet title="Add vitals">
        <OpenSheetButton label="Count" sheet={<Sheet title="Timer" />} />
      </Sheet>,
    );
    await pressControl('Count');

    await pressAndroidBack();

    expect(querySheet('Add vitals')).toBeVisible();
  });
}

describe('SheetHost', () => {
  it('closes its sheets when it becomes inactive', async () => {
    await openSheet(<Sheet title="Weight" />);

    screen.rerender(<Host isActive={false} />);

    expect(querySheet('Weight')).toBeNull();
  });

  it('reports that a sheet is open', async () => {
    const onOpenChange = jest.fn();

    await openSheet(<Sheet title="Weight" />, { onOpenChange });

    expect(onOpenChange).toHaveBeenLastCalledWith(true);
  });

  it('absorbs the second tap of a double tap on Close', async () => {
    await openSheet(<Sheet title="Weight" />);
    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);

    await pressControl('Close');

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });
});

describe('ConfirmationSheet', () => {
  function openConfirmation(onConfirm: () => Promise<void>): Promise<void> {
    return openSheet(
      <ConfirmationSheet
        title="Delete set?"
        body="14:00"
        confirmLabel="Delete"
        onConfirm={onConfirm}
      />,
    );
  }

  it('closes from inside its command', async () => {
    await openConfirmation(() => Promise.resolve());

    await pressControl('Delete');

    expect(querySheet('Delete set?')).toBeNull();
  });

  it('says that nothing was deleted when onConfirm rejects', async () => {
    await openConfirmation(() => Promise.reject(new Error('disk I/O error')));

    await pressControl('Delete');

    expect(screen.getByText('Could not delete. Nothing was deleted.')).toBeVisible();
  });
});
