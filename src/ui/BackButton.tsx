import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';

import { IconButton } from './Button';
import { strings } from '../i18n/en';

export function BackButton({ onPress }: { onPress(): void }): ReactElement {
  return <IconButton label={strings.common.back} icon={ChevronLeft} onPress={onPress} />;
}
