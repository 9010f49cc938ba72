import { screen } from '@testing-library/react-native';

import type { NoteRepository } from '../../../../src/domain/repository';
import { pressControl } from '../../../support/actions';
import { renderNote } from '../../../support/renderApp';

async function seedIncident(repository: NoteRepository, noteId: string): Promise<void> {
  await repository.editNote(noteId, {
    type: 'setFields',
    patch: { locationText: 'North bowl', urgency: 'Emergent', chiefComplaint: 'Buried' },
  });
  const { id } = await repository.createNote({ providerName: '', sameIncidentAs: noteId });
  await repository.editNote(id, {
    type: 'setFields',
    patch: { urgency: 'Urgent', chiefComplaint: 'Knee pain' },
  });
}

it('has a line for another patient of the incident', async () => {
  await renderNote({ page: 'scene', seedDatabase: seedIncident });

  expect(screen.getByText('Urgent. Knee pain.')).toBeVisible();
});

it('shares the report as a short message', async () => {
  const app = await renderNote({ page: 'scene', seedDatabase: seedIncident });

  await pressControl('Messages');
  await pressControl('Share 1 of 1');

  expect(app.services.share.messages).toEqual([
    'Scene 14:00 (1/1) North bowl. 2 patients. Pt1: Emergent. Buried. Pt2: Urgent. Knee pain.',
  ]);
});

it('returns to the overview that opened it', async () => {
  const app = await renderNote({ seedDatabase: seedIncident });
  await pressControl('Scene report');

  await pressControl('Back');

  expect(app.getPathname()).toBe(app.notePath);
});

it('shows no partial report if another note cannot be read, and offers Retry', async () => {
  const app = await renderNote({ seedDatabase: seedIncident });
  app.services.driver.injectFailure('read');
  await pressControl('Scene report');
  expect(screen.queryByText(/^Scene report at/)).toBeNull();
  app.services.driver.clearFailures();

  await pressControl('Retry');

  expect(screen.getByText('2 patients.')).toBeVisible();
});

describe('messages that were opened 5 minutes ago', () => {
  async function renderOpenedMessages(): Promise<void> {
    const app = await renderNote({ page: 'scene', seedDatabase: seedIncident });
    await pressControl('Messages');
    await pressControl('Share 1 of 1');
    await pressControl('Close');
    await app.advanceMinutes(5);
  }

  it('are dated on the screen', async () => {
    await renderOpenedMessages();

    expect(screen.getByText(/^Messages of 14:00, 5 min ago/)).toBeVisible();
  });

  it('keep their text and Opened mark when the sheet opens again', async () => {
    await renderOpenedMessages();

    await pressControl('Messages');

    expect(screen.getByText(/^Scene 14:00/)).toBeVisible();
    expect(screen.getByText('Opened')).toBeVisible();
  });

  it('are replaced by current ones on Discard', async () => {
    await renderOpenedMessages();
    await pressControl('Messages');

    await pressControl('Discard');

    expect(screen.getByText(/^Scene 14:05/)).toBeVisible();
  });
});
