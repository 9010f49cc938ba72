import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { useSheets } from '../../ui/SheetHost';

interface KeypadFooterProps {
  submitLabel: string;
  onSubmit(): void;
}

/** Unlike a ButtonPair, it stays in one row at a large text size, to leave room for the keypad. */
export function KeypadFooter({ submitLabel, onSubmit }: KeypadFooterProps): ReactElement {
  const { closeSheet } = useSheets();
  return (
    <Grid maxColumnCount={2} minColumnWidth={72}>
      <Button label={strings.common.cancel} onPress={closeSheet} />
      <Button label={submitLabel} variant="accent" icon={Check} onPress={onSubmit} />
    </Grid>
  );
}
