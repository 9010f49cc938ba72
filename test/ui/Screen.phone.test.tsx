import { fireEvent, screen, within } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../../src/ui/Button';
import { Header } from '../../src/ui/Header';
import { Notice } from '../../src/ui/Notice';
import { PinnedNoticeContext } from '../../src/ui/PinnedNoticeContext';
import { Screen } from '../../src/ui/Screen';
import { ListContent, ScrollContent } from '../../src/ui/ScrollContent';
import { Sheet } from '../../src/ui/Sheet';
import { SheetHost } from '../../src/ui/SheetHost';
import { Text } from '../../src/ui/Text';
import { getButton, pressControl } from '../support/actions';
import { showKeyboard } from '../support/device';
import { OpenSheetButton, renderComponent, SMALL_WINDOW } from './renderComponent';

const MESSAGE = 'Could not save, try again';

function scrollContentTo(y: number): void {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset: { y } } });
}

describe('the header hairline', () => {
  beforeEach(() => {
    renderComponent(
      <Screen header={<Header title="Plan" />}>
        <ScrollContent>
          <Text>Log</Text>
        </ScrollContent>
      </Screen>,
    );
    scrollContentTo(40);
  });

  it('appears once the content scrolls', () => {
    expect(screen.getByTestId('header-hairline')).toBeOnTheScreen();
  });

  it('disappears at the top of the content', () => {
    scrollContentTo(0);

    expect(screen.queryByTestId('header-hairline')).toBeNull();
  });
});

it('reduces a title that is measured on two lines', () => {
  renderComponent(<Header title="Maximiliana Featherstonehaugh, 44 y" />);

  fireEvent(screen.getByRole('heading'), 'layout', { nativeEvent: { layout: { height: 72 } } });

  expect(screen.getByRole('heading')).toHaveStyle({ fontSize: 22 });
});

it('gives a button a height of 60 pt', () => {
  renderComponent(<Button label="Save" onPress={jest.fn()} />);

  expect(getButton('Save')).toHaveStyle({ minHeight: 60, minWidth: 56 });
});

it('exposes the list through the ref of ListContent', () => {
  const ref = createRef();

  renderComponent(<ListContent ref={ref} data={[]} renderItem={jest.fn()} />);

  expect(ref.current.scrollToIndex).toBeInstanceOf(Function);
});

it.each([
  ['a standard phone', undefined, 36],
  ['a small phone', SMALL_WINDOW, 18],
])('at 200%% text, fits the footer of %s to its height', (_name, window, fontSize) => {
  renderComponent(<Screen footer={<Button label="Save" onPress={jest.fn()} />} />, {
    window,
    fontScale: 2,
  });

  expect(screen.getByText('Save')).toHaveStyle({ fontSize });
});

describe('the pinned notice', () => {
  function renderScreen({ isActive = true, window } = {}): void {
    renderComponent(
      <PinnedNoticeContext value={<Notice isError message={MESSAGE} />}>
        <SheetHost isActive={isActive}>
          <Screen>
            <OpenSheetButton sheet={<Sheet title="Weight" />} />
          </Screen>
        </SheetHost>
      </PinnedNoticeContext>,
      { window },
    );
  }

  it('appears on a screen that has no actions', () => {
    renderScreen();

    expect(screen.getByText(MESSAGE)).toBeVisible();
  });

  it('moves to a sheet that opens', async () => {
    renderScreen();

    await pressControl('Open');

    expect(within(screen.getByLabelText('Weight')).getByText(MESSAGE)).toBeVisible();
    expect(screen.getAllByText(MESSAGE, { includeHiddenElements: true })).toHaveLength(1);
  });

  it('is absent from an inactive screen', () => {
    renderScreen({ isActive: false });

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  it('takes two lines at most above the keyboard of a small phone', async () => {
    renderScreen({ window: SMALL_WINDOW });

    await showKeyboard();

    expect(screen.getByText(MESSAGE)).toHaveProp('numberOfLines', 2);
  });
});
