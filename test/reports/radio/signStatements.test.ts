import { editNoteAt } from '../editedNote';
import { buildEditedNote, listLines, saveSet } from './radioNotes';

describe('signs', () => {
  const listSignLines = (...edits) =>
    listLines(buildEditedNote(...edits), /^(Signs|First set|Earlier note|Vitals)/);

  it('carries over only the signs that the latest set lacks, and ends on that set', () => {
    expect(
      listSignLines(
        saveSet('18:00', {
          avpu: 'A',
          orientation: 4,
          sbp: 120,
          dbp: 80,
          tempC: 36.5,
          pupils: 'Perrl',
        }),
        saveSet('18:30', { avpu: 'P', pupils: 'Unequal' }),
      ),
    ).toEqual([
      'Signs at 18:00 | BP 120/80. Temp 36.5\u00a0°C.',
      'Signs at 18:30 | Responds to pain (from Alert). Pupils unequal from PERRL.',
    ]);
  });

  it('carries over the orientation of a patient who is still alert', () => {
    expect(
      listSignLines(
        saveSet('18:00', { avpu: 'A', orientation: 4 }),
        saveSet('18:30', { avpu: 'A' }),
      ),
    ).toContain('Signs at 18:00 | A+Ox4.');
  });

  it('keeps breathing effort when a later set has only the rhythm', () => {
    expect(
      listSignLines(
        saveSet('18:00', { breathingEffort: 'Labored' }),
        saveSet('18:15', { breathingRhythm: 'Regular' }),
      ),
    ).toEqual(['Signs at 18:00 | Breathing labored.', 'Signs at 18:15 | Breathing regular.']);
  });

  it('keeps the note of an earlier set when a later set has one', () => {
    expect(
      listSignLines(
        saveSet('18:00', { note: 'Core temp 23.5 C' }),
        saveSet('18:15', { note: 'air -10 C' }),
      ),
    ).toEqual(['Earlier note at 18:00 | Core temp 23.5 C.', 'Signs at 18:15 | Note: air -10 C.']);
  });

  it('reads three earlier notes and counts the rest', () => {
    const sets = [1, 2, 3, 4, 5].map((index) => saveSet(`18:0${index}`, { note: `n${index}` }));

    expect(listSignLines(...sets).slice(0, 4)).toEqual([
      'Earlier note at 18:02 | n2.',
      'Earlier note at 18:03 | n3.',
      'Earlier note at 18:04 | n4.',
      'Vitals | 1 more earlier note in the full note.',
    ]);
  });

  it('reads the numbers and AVPU of the first of three sets', () => {
    expect(
      listSignLines(
        saveSet('18:00', { avpu: 'A', hr: 90, pupils: 'Perrl' }),
        saveSet('18:10', { hr: 112 }),
        saveSet('18:20', { avpu: 'A', hr: 122, pupils: 'Perrl' }),
      ),
    ).toEqual([
      'First set at 18:00 | Alert. HR 90.',
      'Signs at 18:20 | Alert. HR 122 from 112. Pupils PERRL.',
    ]);
  });

  it('never pairs pressures from two sets', () => {
    expect(
      listSignLines(saveSet('18:00', { sbp: 120, dbp: 80 }), saveSet('18:10', { sbp: 90 })),
    ).toEqual(['Signs at 18:00 | Diastolic 80.', 'Signs at 18:10 | Systolic 90 from 120.']);
  });

  it('reads an out-of-range reading as the temperature at its time', () => {
    expect(
      listSignLines(saveSet('18:00', { tempC: 26 }), saveSet('18:10', { outOfRangeTempC: 23.5 })),
    ).toEqual(['Signs at 18:10 | Temp 23.5\u00a0°C from 26.0\u00a0°C.']);
  });

  it('ends on the set that was saved last after the clock was set back', () => {
    const note = editNoteAt(
      buildEditedNote(saveSet('18:30', { hr: 80 })),
      '18:00',
      saveSet('18:00', { hr: 130 }),
    );

    expect(listLines(note, /^Signs/)).toEqual(['Signs at 18:00 | HR 130 from 80.']);
  });
});
