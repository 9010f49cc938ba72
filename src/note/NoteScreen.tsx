import type { ReactElement, ReactNode } from 'react';

import { useNoteId, usePatientHeader } from './NoteContext';
import { SECTIONS, type Section } from '../domain/completion';
import { strings } from '../i18n/en';
import { replaceWithNotePage, returnToOverview } from '../shell/navigation';
import { BackButton } from '../ui/BackButton';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

interface NoteScreenProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen inside a note: it names the patient, and Back returns to the overview. */
export function NoteScreen({ title, footer, children }: NoteScreenProps): ReactElement {
  const noteId = useNoteId();
  const backButton = <BackButton onPress={() => returnToOverview(noteId)} />;
  return (
    <Screen
      header={<Header {...usePatientHeader()} title={title} leading={backButton} />}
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
