import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';

import { usePatientHeader } from './useNoteFormat';
import { SECTIONS, type Section } from '../domain/completion';
import { strings } from '../i18n/en';
import { replaceWithNotePage, returnToOverview } from '../shell/navigation';
import { useNoteId } from '../stores/NoteContext';
import { BackButton } from '../ui/BackButton';
import { Button, IconButton } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

interface NoteScreenProps {
  title: string;
  /** A control pinned under the title. */
  tabs?: ReactNode;
  /** Omits the header's button to the handoff. */
  isHandoff?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function HandoffButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <IconButton
      label={strings.overview.handoff}
      icon={FileText}
      variant="tinted"
      onPress={onPress}
    />
  );
}

/** A screen inside a note: it names the patient, and Back returns to the overview. */
export function NoteScreen({
  title,
  tabs,
  isHandoff,
  footer,
  children,
}: NoteScreenProps): ReactElement {
  const noteId = useNoteId();
  const backButton = <BackButton onPress={() => returnToOverview(noteId)} />;
  const handoffButton = <HandoffButton onPress={() => replaceWithNotePage(noteId, 'handoff')} />;
  return (
    <Screen
      header={
        <Header
          {...usePatientHeader()}
          title={title}
          tabs={tabs}
          leading={backButton}
          trailing={!isHandoff && handoffButton}
        />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}

/** Opens the section that follows `section` in SOAP order, or the handoff after the last. */
export function NextSectionButton({
  section,
  variant = 'primary',
}: {
  section: Section;
  variant?: 'primary' | 'outline';
}): ReactElement {
  const noteId = useNoteId();
  const nextSection = SECTIONS[SECTIONS.indexOf(section) + 1];
  return (
    <Button
      variant={variant}
      label={
        nextSection
          ? strings.sections.next(strings.sections[nextSection])
          : strings.overview.handoff
      }
      onPress={() => replaceWithNotePage(noteId, nextSection ?? 'handoff')}
    />
  );
}
