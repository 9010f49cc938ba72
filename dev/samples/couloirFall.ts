import {
  addFinding,
  addHistoryEntry,
  addIntervention,
  addProblem,
  addVitalSet,
  markNoFindings,
  setFields,
  setTime,
  type SamplePatient,
} from './sampleSteps';

const DOSE = { category: 'Medication', description: 'Fentanyl 50 mcg IN' } as const;

/** Two patients of one incident. */
export const COULOIR_FALL: SamplePatient[] = [
  {
    startedMinutesAgo: 104,
    steps: [
      setTime('incidentAt', -3),
      setFields(1, {
        patientLabel: 'M.K.',
        age: { value: 44, unit: 'years' },
        sex: 'Male',
        weight: { value: 82, unit: 'kg' },
        locationText: 'Base of north couloir',
        chiefComplaint: 'Open right lower leg',
        mechanism: '8 m fall',
        allergies: 'Penicillin',
        medications: 'None known',
        painScore: 9,
      }),
      addIntervention(3, { description: 'Tourniquet, right thigh', isOngoing: true }),
      addFinding(6, 'rightLeg', 'Open shin, heavy bleeding'),
      markNoFindings(9, ['upperBack', 'lowerBack', 'face', 'skin']),
      addVitalSet(12, { hr: 88, rr: 18, spo2: 98, sbp: 128, dbp: 80, avpu: 'A', orientation: 4 }),
      addProblem(14, 'Open tib/fib fracture'),
      addProblem(14, 'Blood loss'),
      setFields(16, {
        urgency: 'Emergent',
        mode: 'Air',
        conditions: 'Hoist needed, no landing zone',
        monitoring: 'Vitals and bleeding every 30 min',
      }),
      addIntervention(27, DOSE),
      addVitalSet(42, { hr: 104, rr: 20, spo2: 97, sbp: 120, dbp: 78, tempC: 36.1, avpu: 'A' }),
      addIntervention(52, { category: 'FluidIn', description: 'Warm tea', volumeMl: 500 }),
      addVitalSet(72, {
        hr: 112,
        rr: 22,
        spo2: 96,
        sbp: 112,
        dbp: 72,
        avpu: 'A',
        orientation: 4,
        pupils: 'Perrl',
      }),
      addHistoryEntry(74, {
        kind: 'recheck',
        region: 'rightLeg',
        text: 'Bleeding stopped. Foot cold.',
      }),
      addIntervention(62, { ...DOSE, response: 'Pain 9 to 6' }, 15),
      addIntervention(92, { category: 'FluidOut', description: 'Urine', volumeMl: 250 }),
      addVitalSet(98, {
        hr: 122,
        rr: 24,
        spo2: 95,
        sbp: 104,
        dbp: 70,
        avpu: 'A',
        orientation: 3,
        skinColor: 'Pale',
        skinTemperature: 'Cool',
      }),
    ],
  },
  {
    startedMinutesAgo: 103,
    isSameIncident: true,
    steps: [
      setFields(20, {
        age: { value: 39, unit: 'years' },
        sex: 'Female',
        chiefComplaint: 'Left wrist pain',
        mechanism: 'Pulled off her stance by the rope',
      }),
      addFinding(22, 'leftArm', 'Wrist swollen and tender. CSM intact.'),
      addIntervention(30, { description: 'Splint, left wrist', response: 'CSM intact' }, 5),
      setFields(40, { urgency: 'NonUrgent', mode: 'WalkOut' }),
      addVitalSet(62, { hr: 84, rr: 16, avpu: 'A' }),
    ],
  },
];
