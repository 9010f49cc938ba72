import { screen } from '@testing-library/react-native';

import { Text } from '../../src/ui/Text';
import { renderComponent } from './renderComponent';

it('scales the font size and the line height together', () => {
  renderComponent(<Text>Pulse</Text>, { fontScale: 1.5 });

  expect(screen.getByText('Pulse')).toHaveStyle({ fontSize: 27, lineHeight: 36 });
});

it('prevents the system from scaling the text a second time', () => {
  renderComponent(<Text>Pulse</Text>, { fontScale: 1.5 });

  expect(screen.getByText('Pulse')).toHaveProp('allowFontScaling', false);
});

it('caps the line height with the font size', () => {
  renderComponent(<Text maxFontSizeMultiplier={1.5}>Pulse</Text>, { fontScale: 2 });

  expect(screen.getByText('Pulse')).toHaveStyle({ fontSize: 27, lineHeight: 36 });
});

it('stops at 200% under the largest accessibility size of iOS', () => {
  renderComponent(<Text>Pulse</Text>, { fontScale: 3.571 });

  expect(screen.getByText('Pulse')).toHaveStyle({ fontSize: 36, lineHeight: 48 });
});

it('stays at 18 pt under a reduced system text size', () => {
  renderComponent(<Text>Pulse</Text>, { fontScale: 0.8 });

  expect(screen.getByText('Pulse')).toHaveStyle({ fontSize: 18 });
});
