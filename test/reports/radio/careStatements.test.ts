import { parseLocalTime } from '../../builders/time';
import { buildEditedNote, listLines, listMessages, saveCare, setFields } from './radioNotes';

const saveSaline = (time: string, values: object) =>
  saveCare(time, 'NS IV', { category: 'FluidIn', ...values });

it('reads each volume under the time of its own entry', () => {
  const note = buildEditedNote(
    saveSaline('14:00', { volumeMl: 1000, isOngoing: true, stoppedAt: parseLocalTime('14:50') }),
    saveSaline('15:00', { volumeMl: 250 }),
  );

  expect(listLines(note, /^Fluid in/)).toEqual([
    'Fluid in at 14:00 to 14:50 | NS IV, 1000 mL.',
    'Fluid in at 15:00 | NS IV, 250 mL.',
  ]);
});

it("reads a fluid's response with the volume that it followed", () => {
  const note = buildEditedNote(
    saveSaline('14:00', {
      volumeMl: 1000,
      response: 'Pulse back',
      responseAt: parseLocalTime('14:20'),
    }),
    saveSaline('15:00', { volumeMl: 250 }),
  );

  expect(listLines(note, /Pulse back/)).toEqual([
    'Fluid in at 14:00 | NS IV, 1000 mL. Response at 14:20: Pulse back.',
  ]);
});

it('reads no elapsed time after an ending outcome that has no time', () => {
  const note = buildEditedNote(
    saveCare('14:00', 'CPR', { isOngoing: true }),
    setFields({ outcome: 'Died' }),
  );

  expect(listLines(note, /^Ongoing/)).toEqual(['Ongoing | CPR, since 14:00.']);
});

describe('an entry in the same minute as one with a response', () => {
  const note = buildEditedNote(
    saveCare('14:00', 'Epinephrine', {
      response: 'Wheeze gone',
      responseAt: parseLocalTime('14:10'),
    }),
    saveCare('14:00', 'Diphenhydramine', { id: 'second' }),
  );

  it('has its own section in the script', () => {
    expect(listLines(note, /Diphenhydramine/)).toEqual(['Treatment at 14:00 | Diphenhydramine.']);
  });

  it('repeats its time in the messages', () => {
    expect(listMessages(note).join(' ')).toContain('14:00: Diphenhydramine');
  });
});

it('reads no totals for fluids without a volume', () => {
  expect(listLines(buildEditedNote(saveSaline('14:00', {})), /^Fluid/)).toEqual([
    'Fluid in at 14:00 | NS IV.',
  ]);
});

it('gives notice of a clock change for a stop time before the start', () => {
  const note = buildEditedNote(saveCare('14:00', 'Oxygen', { isOngoing: true }));
  const interventions = [{ ...note.interventions[0], stoppedAt: parseLocalTime('13:00') }];

  expect(listLines({ ...note, interventions }, /clock/)).toHaveLength(1);
});

it('names the day of a dose on the day of the report that follows a dated one', () => {
  const note = buildEditedNote(
    saveCare('19:23', 'Nifedipine', { category: 'Medication', at: parseLocalTime('19:23', 9) }),
    saveCare('07:23', 'Nifedipine', { category: 'Medication' }),
  );

  expect(listLines(note, /Nifedipine/)).toEqual([
    'Medication at 9 Jan 19:23, 07:23 today | Nifedipine.',
  ]);
});
