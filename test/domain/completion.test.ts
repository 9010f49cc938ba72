import { isSectionDone, listMissingRequirements, SECTIONS } from '../../src/domain/completion';
import { countExaminedRegions, EXAM_REGIONS } from '../../src/domain/exam';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { buildExam, buildNote } from '../builders/note';

const REQUIRED_VALUES = {
  subjective: { chiefComplaint: 'Ankle pain', mechanism: 'Fall' },
  vitalSets: [buildVitalSet({ hr: 80 })],
  exam: buildExam('NoFindings'),
  evacuation: { urgency: 'Urgent' },
};

const listMissingWith = (overrides) =>
  listMissingRequirements(buildNote({ ...REQUIRED_VALUES, ...overrides }));
const listDoneSections = (note) => SECTIONS.filter((section) => isSectionDone(note, section));

describe('listMissingRequirements', () => {
  it('lists every requirement of a new note in SOAP order', () => {
    expect(listMissingRequirements(buildNote())).toEqual([
      { section: 'subjective', fields: ['chiefComplaint', 'mechanism'] },
      { section: 'vitals' },
      { section: 'exam', regions: EXAM_REGIONS },
      { section: 'evacuation' },
    ]);
  });

  it('requires no assessment and no plan', () => {
    expect(listMissingWith({})).toEqual([]);
  });

  it('does not count whitespace as a mechanism', () => {
    expect(listMissingWith({ subjective: { chiefComplaint: 'Pain', mechanism: ' \n' } })).toEqual([
      { section: 'subjective', fields: ['mechanism'] },
    ]);
  });

  it('does not count a pending entry as a vital set', () => {
    const pendingEntries = [buildPendingVitalSet({ typedText: { hr: '80' } })];
    expect(listMissingWith({ vitalSets: [], pendingEntries })).toEqual([{ section: 'vitals' }]);
  });

  it('names the one unexamined region, even if it retains text', () => {
    const exam = { ...buildExam('NoFindings'), skin: { state: 'NotExamined', text: 'Rash' } };
    expect(listMissingWith({ exam })).toEqual([{ section: 'exam', regions: ['skin'] }]);
  });

  it('counts Findings without text as examined', () => {
    expect(listMissingWith({ exam: buildExam('Findings') })).toEqual([]);
  });

  it('accepts regions that could not be examined', () => {
    expect(listMissingWith({ exam: buildExam('UnableToExamine') })).toEqual([]);
  });

  it('counts the urgency None as set', () => {
    expect(listMissingWith({ evacuation: { urgency: 'None' } })).toEqual([]);
  });
});

describe('isSectionDone', () => {
  it.each([
    ['subjective', { subjective: REQUIRED_VALUES.subjective }],
    ['vitals', { vitalSets: REQUIRED_VALUES.vitalSets }],
    ['exam', { exam: REQUIRED_VALUES.exam }],
    ['assessment', { differentials: [{ id: 'first', text: 'Sprain' }] }],
    ['assessment', { assessment: { anticipated: 'Swelling' } }],
    ['plan', { interventions: [buildIntervention()] }],
    ['plan', { plan: { monitoring: 'Hourly' } }],
    ['evacuation', { evacuation: REQUIRED_VALUES.evacuation }],
  ])('is true for %s alone when it has content (case %#)', (section, overrides) => {
    expect(listDoneSections(buildNote(overrides))).toEqual([section]);
  });

  it('is false for sections that hold only whitespace', () => {
    const note = buildNote({
      differentials: [{ id: 'first', text: ' ' }],
      assessment: { anticipated: '\n' },
      plan: { monitoring: '\t' },
    });
    expect(listDoneSections(note)).toEqual([]);
  });
});

describe('countExaminedRegions', () => {
  it('counts both Findings and No findings', () => {
    const { exam } = buildNote({
      exam: { head: { state: 'Findings', text: '' }, neck: { state: 'NoFindings', text: '' } },
    });
    expect(countExaminedRegions(exam)).toBe(2);
  });

  it('does not count a region that could not be examined', () => {
    expect(countExaminedRegions(buildExam('UnableToExamine'))).toBe(0);
  });

  it('counts 13 regions in a full exam', () => {
    expect(countExaminedRegions(buildExam('NoFindings'))).toBe(13);
  });
});
