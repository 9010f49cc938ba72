import { EXAM_REGIONS } from '../../../src/domain/exam';
import { createFieldGroups, getFields } from '../../../src/domain/fields';
import { HISTORY_ENTRY_SCHEMA } from '../../../src/domain/historyEntry';
import { buildIntervention, buildVitalSet } from '../../builders/entries';
import { parseLocalTime } from '../../builders/time';

const markTime = (time) => [parseLocalTime(time), time];

/** The [value, expected text] of each value that is not free text. */
const TYPED_MARKERS = {
  'field.age': [{ value: 34, unit: 'months' }, '34 months'],
  'field.sex': ['Female', 'Female'],
  'field.weight': [{ value: 13.5, unit: 'kg' }, '13.5 kg'],
  'field.incidentAt': markTime('09:01'),
  'field.onsetAt': markTime('09:02'),
  'field.painScore': [7, '7/10'],
  'field.urgency': ['Emergent', 'Emergent'],
  'field.mode': ['Boat', 'Boat'],
  'field.outcome': ['Released', 'Released'],
  'field.outcomeAt': markTime('09:03'),
  'finding.notedAt': markTime('09:04'),
  'unable.unableAt': markTime('09:15'),
  'earlierOutcome.at': markTime('09:16'),
  'earlierOutcome.outcome': ['Declined', 'Declined care or evacuation'],
  'intervention.at': markTime('09:05'),
  'intervention.category': ['FluidOut', 'Fluid out'],
  'intervention.volumeMl': [375, '375 mL'],
  'intervention.isOngoing': [true, 'Stopped'],
  'intervention.stoppedAt': markTime('09:06'),
  'intervention.responseAt': markTime('09:07'),
  'vitalSet.takenAt': markTime('09:08'),
  'vitalSet.hr': [143, '143'],
  'vitalSet.rr': [29, '29'],
  'vitalSet.spo2': [87, '87'],
  'vitalSet.sbp': [171, '171/'],
  'vitalSet.dbp': [68, '/68'],
  'vitalSet.tempC': [38.6, '38.6'],
  'vitalSet.outOfRangeTempC': [21.4, /21\.4\s°?C \(outside the charted range\)/],
  'vitalSet.gcs': [11, 'GCS 11'],
  'vitalSet.glucose': [{ value: 4.2, unit: 'mmol/L' }, /4\.2\smmol\/L/],
  'vitalSet.avpu': ['V', /(^| )V$|Responds to voice/m],
  'vitalSet.orientation': [1, 'A+Ox1'],
  'vitalSet.pulseStrength': ['Bounding', 'bounding'],
  'vitalSet.pulseRhythm': ['Irregular', /Pulse[^.]* irregular/],
  'vitalSet.radialPulse': ['Absent', 'Radial pulse absent'],
  'vitalSet.breathingEffort': ['Labored', 'labored'],
  'vitalSet.breathingDepth': ['Shallow', 'shallow'],
  'vitalSet.breathingRhythm': ['Regular', /Breathing[^.]* regular/],
  'vitalSet.pupils': ['Pinpoint', 'Pupils pinpoint'],
  'vitalSet.painScore': [4, '4/10'],
  'vitalSet.skinColor': ['Mottled', 'mottled'],
  'vitalSet.skinTemperature': ['Cold', 'cold'],
  'vitalSet.skinMoisture': ['Moist', 'moist'],
  'recheck.at': markTime('09:09'),
  'recheck.region': ['leftLeg', 'Left leg recheck'],
  'resolution.at': markTime('09:10'),
  'resolution.region': ['rightArm', /Right arm findings[^]{0,12}Resolved/],
  'move.at': markTime('09:11'),
  'providerChange.at': markTime('09:12'),
  'urgencyChange.at': markTime('09:13'),
  'urgencyChange.from': ['NonUrgent', 'from Non-urgent'],
  'urgencyChange.to': ['Urgent', 'Urgent,'],
  'modeChange.at': markTime('09:14'),
  'modeChange.from': ['WalkOut', 'from Walk out'],
  'modeChange.to': ['Vehicle', 'Vehicle,'],
};

/** The provider does not enter these properties. */
const UNMARKED_PROPERTIES = ['kind', 'id', 'sortAt'];

/** The fields that the timeline has. It omits the others, which have no time. */
const TIMELINE_FIELD_PATHS = ['incidentAt', 'mechanism', 'onsetAt', 'chiefComplaint']
  .concat('outcome', 'outcomeAt', 'outcomeParty')
  .map((name) => `field.${name}`);

/** The edits that give every value of a note a distinct marker, and the text expected for each. */
export function createMarkedNote() {
  const expectedTexts = new Map();

  function markValues(recordName, blankRecord) {
    const entries = Object.entries(blankRecord).map(([name, blankValue]) => {
      if (UNMARKED_PROPERTIES.includes(name)) return [name, blankValue];
      const path = `${recordName}.${name}`;
      const marker = blankValue === '' ? [`<${path}>`, `<${path}>`] : TYPED_MARKERS[path];
      if (!marker) throw new Error(`TYPED_MARKERS has no entry for ${path}`);
      expectedTexts.set(path, marker[1]);
      return [name, marker[0]];
    });
    return Object.fromEntries(entries);
  }

  function markHistoryEntry({ entries }) {
    const kind = entries.kind.literal;
    const blanks = Object.entries(entries).map(([name, { type }]) => [
      name,
      type === 'string' ? '' : null,
    ]);
    return markValues(kind, { ...Object.fromEntries(blanks), kind, id: kind, sortAt: 0 });
  }

  const vitalSet = markValues('vitalSet', buildVitalSet());
  const entries = [
    // One set holds a charted temperature or an out-of-range one, never both.
    { ...vitalSet, outOfRangeTempC: null },
    buildVitalSet({ outOfRangeTempC: vitalSet.outOfRangeTempC }),
    markValues('intervention', buildIntervention({ description: '' })),
    ...HISTORY_ENTRY_SCHEMA.options.map(markHistoryEntry),
  ];
  const [unableRegion, ...examinedRegions] = EXAM_REGIONS;
  const edits = [
    { type: 'setFields', patch: markValues('field', getFields(createFieldGroups({}))) },
    {
      type: 'setFinding',
      region: unableRegion,
      patch: {
        state: 'UnableToExamine',
        ...markValues('unable', { unableReason: '', unableAt: null }),
      },
    },
    ...examinedRegions.map((region) => ({
      type: 'setFinding',
      region,
      patch: {
        state: 'Findings',
        ...markValues(region, { text: '' }),
        ...markValues('finding', { notedAt: null }),
      },
    })),
    { type: 'saveDifferential', differential: markValues('problem', { id: 'first', text: '' }) },
    ...entries.map((entry) => ({ type: 'saveEntry', entry })),
  ];

  const paths = [...expectedTexts.keys()];
  return {
    edits,
    paths,
    timedPaths: paths.filter(
      (path) => TIMELINE_FIELD_PATHS.includes(path) || !/^(field|problem)\./.test(path),
    ),
    isMarkerInText(path, text) {
      const expectedText = expectedTexts.get(path);
      return expectedText instanceof RegExp ? expectedText.test(text) : text.includes(expectedText);
    },
  };
}
