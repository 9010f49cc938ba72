import { getScreenNotation } from '../../../src/formatting/vitalsNotation';
import { buildScript } from '../../../src/reports/radio/radioText';
import { parseLocalTime } from '../../builders/time';
import {
  buildEditedNote,
  buildInput,
  deleteEntry,
  editAfterReport,
  listLines,
  listScriptLines,
  saveCare,
  saveHistory,
  saveLegFinding,
  saveLegRecheck,
  saveProblem,
  saveSet,
  setFields,
} from './radioNotes';

const EVACUATION = setFields({ urgency: 'Urgent', mode: 'Air' });
const EVACUATION_LINE = 'Urgent, by air.';

/** The lines of the update, other than an unchanged urgency and mode. */
function listUpdateLines(reportedEdits, laterEdits): string[] {
  const note = editAfterReport(buildEditedNote(EVACUATION, ...reportedEdits), ...laterEdits);
  return listLines(note).filter((line) => line !== EVACUATION_LINE);
}

describe('an update without changes', () => {
  const NOTHING_NEW = 'Update | Nothing new since 18:30.';

  it('repeats the urgency, the mode and ongoing treatments, and says so', () => {
    const note = editAfterReport(
      buildEditedNote(
        EVACUATION,
        saveSet('18:00', { hr: 80 }),
        saveCare('18:10', 'Tourniquet', { isOngoing: true }),
      ),
    );

    expect(listLines(note)).toEqual([
      EVACUATION_LINE,
      'Ongoing | Tourniquet, since 18:10 (50 min).',
      NOTHING_NEW,
    ]);
  });

  it('ignores a change to the label', () => {
    expect(listUpdateLines([], [setFields({ patientLabel: 'Marta' })])).toEqual([NOTHING_NEW]);
  });

  it('ignores a change of the temperature unit', () => {
    const note = editAfterReport(buildEditedNote(saveSet('18:00', { tempC: 37 })));
    const input = { ...buildInput(note), notation: getScreenNotation('F') };

    expect(listScriptLines(buildScript(input, 'update'))).toContain(NOTHING_NEW);
  });
});

describe('new events', () => {
  it('reads a new set with its previous values, and no reported sign', () => {
    expect(
      listUpdateLines(
        [saveSet('18:00', { hr: 122, sbp: 104, dbp: 70, tempC: 36 })],
        [saveSet('18:50', { hr: 118, sbp: 108, dbp: 70 })],
      ),
    ).toEqual(['Signs at 18:50 | HR 118 from 122. BP 108/70 from 104/70.']);
  });

  it('marks a back-timed set as earlier, and ends on the current value', () => {
    expect(
      listUpdateLines([saveSet('18:20', { hr: 130 })], [saveSet('18:00', { hr: 70 })]),
    ).toEqual(['Earlier signs at 18:00 | HR 70.', 'Signs at 18:20 | HR 130 from 70.']);
  });

  it('marks a back-timed recheck as earlier, and ends on the latest one', () => {
    expect(
      listUpdateLines(
        [saveLegFinding('17:00', 'Swollen'), saveLegRecheck('18:20', 'No pulse')],
        [saveLegRecheck('18:00', 'Warm')],
      ),
    ).toEqual(['Left leg at 18:00 (earlier) | Warm.', 'Left leg at 18:20 | No pulse.']);
  });

  it('times a new urgency and names the reported one', () => {
    expect(listUpdateLines([], [setFields({ urgency: 'Emergent' })])).toEqual([
      'Emergent since 18:55 (was urgent), by air.',
    ]);
  });

  it('times a new mode and names the reported one', () => {
    expect(listUpdateLines([], [setFields({ mode: 'Boat' })])).toEqual([
      'Urgent, by boat since 18:55 (was by air).',
    ]);
  });

  it('times a move', () => {
    expect(listUpdateLines([], [saveHistory('18:45', 'move', { locationText: 'Hut' })])).toEqual([
      'Moved at 18:45 to: Hut.',
    ]);
  });

  it('times a stop', () => {
    const stoppedAt = parseLocalTime('18:45');

    expect(
      listUpdateLines(
        [saveCare('18:00', 'CPR', { isOngoing: true })],
        [saveCare('18:00', 'CPR', { isOngoing: true, stoppedAt })],
      ),
    ).toEqual(['Stopped at 18:45 | CPR, started 18:00.']);
  });

  it('times a response, without announcing its entry again', () => {
    const response = { response: 'Eased', responseAt: parseLocalTime('18:45') };

    expect(
      listUpdateLines([saveCare('18:00', 'Splint')], [saveCare('18:00', 'Splint', response)]),
    ).toEqual(['Response at 18:45 | Eased (after Splint at 18:00).']);
  });

  it('counts a repeated medication', () => {
    const saveMedication = (time: string) =>
      saveCare(time, 'Fentanyl 50 mcg', { category: 'Medication' });

    expect(
      listUpdateLines(
        [saveMedication('17:00'), saveMedication('18:00')],
        [saveMedication('18:40')],
      ),
    ).toEqual(['Medication at 18:40 | Fentanyl 50 mcg, 3rd time.']);
  });

  it('gives the totals with a new fluid', () => {
    const saveFluid = (time: string) =>
      saveCare(time, 'Tea', { category: 'FluidIn', volumeMl: 250 });

    expect(listUpdateLines([saveFluid('18:00')], [saveFluid('18:40')]).at(-1)).toBe(
      'Fluid totals since 18:00 | In 500 mL.',
    );
  });

  it('reads a resolved finding as a new event', () => {
    expect(
      listUpdateLines(
        [saveLegFinding('17:00', 'Numb')],
        [saveHistory('18:45', 'resolution', { region: 'leftLeg' })],
      ),
    ).toEqual(['Left leg at 18:45 | Resolved.']);
  });

  it('reads only the problem that was added', () => {
    expect(listUpdateLines([saveProblem('Fracture')], [saveProblem('Cold')])).toEqual([
      'Problems | 2. Cold.',
    ]);
  });

  it('reads a field that was blank', () => {
    expect(listUpdateLines([], [setFields({ allergies: 'Bees' })])).toEqual([
      'History | Allergies: Bees.',
    ]);
  });
});

describe('corrections', () => {
  it('gives both values of a field', () => {
    expect(
      listUpdateLines([setFields({ allergies: 'None' })], [setFields({ allergies: 'Bees' })]),
    ).toEqual(['Corrections | Allergies: Bees (was: None).']);
  });

  it('gives both values of a medication', () => {
    expect(
      listUpdateLines(
        [saveCare('18:00', 'Fentanyl 100 mcg')],
        [saveCare('18:00', 'Fentanyl 50 mcg')],
      ),
    ).toEqual(['Corrections | Treatment at 18:00: Fentanyl 50 mcg (was: Fentanyl 100 mcg).']);
  });

  it('gives both times of a retimed entry', () => {
    expect(
      listUpdateLines(
        [saveCare('18:00', 'Splint')],
        [saveCare('18:00', 'Splint', { at: parseLocalTime('17:30') })],
      ),
    ).toEqual(['Corrections | Treatment at 17:30: Splint at 17:30 (was: Splint at 18:00).']);
  });

  it('gives both values of the corrected sign only', () => {
    expect(
      listUpdateLines(
        [saveSet('18:00', { hr: 211, rr: 20 })],
        [saveSet('18:00', { hr: 112, rr: 20 })],
      )[0],
    ).toBe('Corrections | Signs at 18:00: HR 112 (was: HR 211).');
  });

  it('withdraws a deleted set, and reads the value that is current again', () => {
    expect(
      listUpdateLines(
        [saveSet('18:00', { hr: 80 }), saveSet('18:20', { hr: 180 })],
        [deleteEntry('set 18:20')],
      ),
    ).toEqual([
      'Corrections | Signs at 18:20: Withdrawn (was: HR 180).',
      'Signs at 18:00 | HR 80.',
    ]);
  });

  it('withdraws a deleted move, and reads the location that is current again', () => {
    expect(
      listUpdateLines(
        [
          setFields({ locationText: 'Ridge' }),
          saveHistory('18:00', 'move', { locationText: 'Hut' }),
        ],
        [deleteEntry('move 18:00')],
      ),
    ).toEqual(['Location: Ridge.', 'Corrections | Moved at 18:00: Withdrawn (was: Hut).']);
  });

  it('withdraws a removed problem', () => {
    expect(
      listUpdateLines(
        [saveProblem('Cold')],
        [{ type: 'deleteDifferential', differentialId: 'Cold' }],
      ),
    ).toEqual(['Corrections | Problem: Withdrawn (was: Cold).']);
  });

  it('corrects a finding that was entered in error', () => {
    expect(
      listUpdateLines(
        [saveLegFinding('17:00', 'Numb')],
        [{ type: 'setFinding', region: 'leftLeg', patch: { state: 'NoFindings' } }],
      ),
    ).toEqual(['Corrections | Left leg: No findings (was: Numb at 17:00).']);
  });
});
