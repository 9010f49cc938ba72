import { enterDigits, press } from '../../support/actions';
import { renderNote, type NoteApp, type RenderNoteOptions } from '../../support/renderApp';

export async function openNewSet(options: RenderNoteOptions = {}): Promise<NoteApp> {
  const app = await renderNote({ page: 'vitals', ...options });
  await press('Add set');
  return app;
}

/** `textsByCell` maps the start of a cell's label to the keys to press in it. */
export async function enterValues(textsByCell: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByCell)) {
    await press(new RegExp(`^${label}`));
    await enterDigits(text);
  }
}
