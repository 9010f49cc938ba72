import { getRadio, selectRadio } from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';

describe.each([
  ['Emergent', 'evacuation'],
  ['7', 'subjective'],
  ['Died', 'evacuation'],
] as const)('the choice "%s" in %s', (label, page) => {
  async function pressTwice(intervalMs) {
    await renderNote({ page });
    await selectRadio(label);
    await advanceTimers(intervalMs);
    await selectRadio(label);
  }

  it('stays selected after a double tap', async () => {
    await pressTwice(120);

    expect(getRadio(label)).toBeChecked();
  });

  it('is cleared by a second tap after 600 ms', async () => {
    await pressTwice(600);

    expect(getRadio(label)).not.toBeChecked();
  });
});
