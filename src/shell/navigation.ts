import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { Section } from '../domain/completion';

export type NotePage = Section | 'details' | 'handoff' | 'scene';

// Each of these names its destination and is idempotent, so a repeated call navigates once.
function changeRoute(method: 'navigate' | 'replace' | 'dismissTo', path: string): void {
  Keyboard.dismiss();
  router[method](path);
}

export function openSettings(): void {
  changeRoute('navigate', '/settings');
}

export function openFileRecovery(): void {
  changeRoute('navigate', '/recovery?reason=corrupt');
}

export function openNote(noteId: string): void {
  changeRoute('navigate', `/note/${noteId}`);
}

export function replaceWithNote(noteId: string): void {
  changeRoute('replace', `/note/${noteId}`);
}

export function openNotePage(noteId: string, page: NotePage): void {
  changeRoute('navigate', `/note/${noteId}/${page}`);
}

/** Moves between sections without growing the stack, so that Back returns to the overview. */
export function replaceWithNotePage(noteId: string, page: NotePage): void {
  changeRoute('replace', `/note/${noteId}/${page}`);
}

export function returnToOverview(noteId: string): void {
  changeRoute('dismissTo', `/note/${noteId}`);
}

export function returnToNoteList(): void {
  changeRoute('dismissTo', '/');
}

/** For a screen that several others open. After a link, it has none under it. */
export function returnToPreviousScreen(): void {
  if (!router.canGoBack()) return returnToNoteList();
  Keyboard.dismiss();
  router.back();
}
