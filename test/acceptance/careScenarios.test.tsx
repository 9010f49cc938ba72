import { screen } from '@testing-library/react-native';

import {
  enterDigits,
  enterText,
  pressControl,
  pressElement,
  selectRadio,
} from '../support/actions';
import { addHeartRate, openHandoff, openSection, shareHandoff } from '../support/flows';
import { renderNote, type NoteApp } from '../support/renderApp';

// Every note starts at 14:00. Each helper starts and ends on the overview unless noted.

async function editSection(title: string, edit: () => Promise<void>): Promise<void> {
  await openSection(title);
  await edit();
  await pressControl('Back');
}

async function editDetails(edit: () => Promise<void>): Promise<void> {
  await pressControl(/^Details/);
  await edit();
  await pressControl('Back');
}

async function addIntervention(
  description: string,
  editFields: () => Promise<void>,
): Promise<void> {
  await pressControl('Intervention');
  await enterText('Description', description);
  await editFields();
  await pressControl('Save');
}

function addOngoingTreatment(description: string): Promise<void> {
  return addIntervention(description, () => pressControl('Ongoing', 'switch'));
}

function addFluid(category: string, description: string, volumeDigits: string): Promise<void> {
  return addIntervention(description, async () => {
    await selectRadio(category);
    await pressControl(/^Volume/);
    await enterDigits(volumeDigits);
    await pressControl('Save');
  });
}

function addDetailsEntry(buttonName: string, fieldLabel: string, text: string): Promise<void> {
  return editDetails(async () => {
    await pressControl(buttonName);
    await enterText(fieldLabel, text);
    await pressControl('Save');
  });
}

/** Ends on the handoff. */
async function shareFullNote(app: NoteApp): Promise<string> {
  await openHandoff();
  return shareHandoff(app);
}

/** From a report screen, shares each short message and returns them, one per line. */
async function shareMessages(app: NoteApp): Promise<string> {
  await pressControl('Messages');
  for (const button of screen.getAllByRole('button', { name: /^Share \d+ of/ })) {
    await pressElement(button);
  }
  return app.services.share.messages.join('\n');
}

it('reports each CSM check of a splinted limb, and the duration of its tourniquet', async () => {
  const app = await renderNote();
  await addOngoingTreatment('Tourniquet, left thigh');
  await addIntervention('Splint, left leg', () => enterText('Response', 'Less pain'));
  await editSection('Exam', async () => {
    await selectRadio('Left leg: Findings');
    await enterText('Left leg findings', 'Angulated shin');
    for (const text of ['CSM intact', 'Toes tingling', 'Foot numb']) {
      await app.advanceMinutes(10);
      await pressControl('Recheck left leg');
      await enterText('Findings now', text);
      await pressControl('Save');
    }
  });

  const lines = (await shareFullNote(app)).split('\n');

  expect(lines).toEqual(
    expect.arrayContaining([
      'Ongoing since 14:00: Tourniquet, left thigh',
      '  30 min as of 14:30',
      'Treatment at 14:00: Splint, left leg',
      'Left leg at 14:00: Angulated shin',
      'Left leg recheck at 14:10: CSM intact',
      'Left leg recheck at 14:20: Toes tingling',
      'Left leg recheck at 14:30: Foot numb',
    ]),
  );
});

it('reports the doses, fluids, move and providers of a night under their dates', async () => {
  const app = await renderNote();
  const addDose = () => addIntervention('Ibuprofen 400 mg', () => selectRadio('Medication'));
  await editDetails(async () => {
    await enterText('Location', 'Upper basin');
    await enterText('Provider', 'Ana');
  });
  await addDose();
  await addFluid('Fluid in', 'Broth', '500');
  await app.advanceMinutes(6 * 60);
  await addDose();
  await addDetailsEntry('Patient moved', 'New location', 'Stone hut');
  await app.advanceMinutes(6 * 60);
  await addDetailsEntry('Change provider', 'New provider', 'Ben');
  await addDose();
  await addFluid('Fluid in', 'Water', '250');
  await addFluid('Fluid out', 'Urine', '300');

  const lines = (await shareFullNote(app)).split('\n');

  expect(lines).toEqual(
    expect.arrayContaining([
      'Medication at 10 Jan 14:00: Ibuprofen 400 mg',
      'Medication at 10 Jan 20:00: Ibuprofen 400 mg',
      'Medication at 11 Jan 02:00: Ibuprofen 400 mg',
      'Fluids on 10 Jan: in 500 mL',
      'Fluids on 11 Jan: in 250 mL, out 300 mL',
      'Fluid totals: in 750 mL, out 300 mL',
      'Incident location: Upper basin',
      'Patient moved at 10 Jan 20:00: Stone hut',
      'First provider: Ana',
      'Provider changed at 11 Jan 02:00: Ben',
    ]),
  );
});

it('completes a refusal without reporting a normal exam', async () => {
  const app = await renderNote();
  await editSection('Subjective', async () => {
    await enterText('Chief complaint', 'Cut on the scalp');
    await enterText('Mechanism', 'Slipped on a wet slab');
  });
  await addHeartRate('88');
  await editSection('Exam', async () => {
    await pressControl('Mark rest unable to examine');
    await enterText('Reason', 'Patient refused');
    await pressControl('Done');
  });
  await editSection('Evacuation', async () => {
    await selectRadio('Urgent');
    await selectRadio('Declined care or evacuation');
    await enterText('Received or witnessed by', 'Trip leader');
  });
  await pressControl('Mark complete');

  const text = await shareHandoff(app);

  expect(text).toContain('Status: Complete');
  expect(text).toMatch(/Unable to examine at 14:00: Head, .*, skin\n {2}Reason: Patient refused/);
  expect(text).toContain('Outcome: Declined care or evacuation');
  expect(text).toContain('Received or witnessed by: Trip leader');
  expect(text).not.toContain('No findings');
});

it('reports stopped CPR with its start and end, and not as ongoing', async () => {
  const app = await renderNote();
  await addHeartRate('0');
  await addOngoingTreatment('CPR');
  await app.advanceMinutes(30);
  await editSection('Plan', () => pressControl('Stop'));
  await editSection('Evacuation', () => selectRadio('Died'));

  const text = await shareFullNote(app);

  expect(text).toContain('Treatment at 14:00: CPR\n  Stopped at 14:30');
  expect(text).toContain('Outcome: Died\nOutcome time: 14:30');
  expect(text).not.toContain('Ongoing');
});

it('reports three avalanche patients in one scene report', async () => {
  const app = await renderNote();
  async function recordPatient(complaint: string, urgency: string): Promise<void> {
    await editSection('Subjective', () => enterText('Chief complaint', complaint));
    await editSection('Evacuation', () => selectRadio(urgency));
    await app.advanceMinutes(1);
  }
  await editDetails(() => enterText('Location', 'Toe of the north slide'));
  await recordPatient('Knee pain', 'Non-urgent');
  await pressControl('Another patient, same incident');
  await recordPatient('Buried, unresponsive', 'Emergent');
  await pressControl('Another patient, same incident');
  await recordPatient('Chest pain', 'Urgent');
  await app.relaunch();

  await pressControl('Scene report');
  const text = await shareMessages(app);

  expect(text).toContain('Toe of the north slide. 3 patients.');
  expect(text).toContain('Pt1: Non-urgent. Knee pain');
  expect(text).toContain('Pt2: Emergent. Buried, unresponsive');
  expect(text).toContain('Pt3: Urgent. Chest pain');
});
