import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoteLayout } from '../../../src/shell/NoteLayout';

export { NoteRenderFailureScreen as ErrorBoundary } from '../../../src/recovery/RecoveryScreens';

export default function NoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NoteLayout key={id} noteId={id} />;
}
