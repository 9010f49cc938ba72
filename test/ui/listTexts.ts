import { screen, within } from '@testing-library/react-native';

/** The visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp, container = screen.root): string[] {
  return within(container)
    .getAllByText(pattern)
    .map(({ children }) => children.join(''));
}
