import { pressControl, renderAllListRows } from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { listTexts } from '../../ui/listTexts';
import { createMarkedNote } from './markedNote';

const { edits, paths, timedPaths, isMarkerInText } = createMarkedNote();

describe.each([
  ['Full note', 'entered', paths],
  ['Timeline', 'timed', timedPaths],
])('the %s tab', (tabName, valueKind, expectedPaths) => {
  const listMissingPaths = (text) => expectedPaths.filter((path) => !isMarkerInText(path, text));

  async function renderTab() {
    const app = await renderNote({
      page: 'handoff',
      seedDatabase: (repository, noteId) => repository.editNote(noteId, ...edits),
    });
    await pressControl(tabName, 'tab');
    return app;
  }

  it(`shows every ${valueKind} value`, async () => {
    await renderTab();
    await renderAllListRows();

    expect(listMissingPaths(listTexts(/./).join('\n'))).toEqual([]);
  });

  it(`shares every ${valueKind} value`, async () => {
    const { services } = await renderTab();

    await pressControl('Share as text');

    expect(listMissingPaths(services.share.messages[0])).toEqual([]);
  });
});
