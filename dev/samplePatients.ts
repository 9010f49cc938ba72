import type { ExamRegion } from '../src/domain/exam';
import type { Details, Evacuation, Subjective } from '../src/domain/fields';
import type { VitalSet } from '../src/domain/vitalSet';

/** A fictional note. Each `minute` counts from the start of the note. */
export interface SamplePatient {
  startedMinutesAgo: number;
  incidentMinutesBeforeStart: number;
  details: Partial<Details>;
  subjective: Partial<Subjective>;
  vitalSets: (Partial<VitalSet> & { minute: number })[];
  interventions: { minute: number; description: string; response: string }[];
  findings: Partial<Record<ExamRegion, string>>;
  unexaminedRegions: ExamRegion[];
  problems: string[];
  anticipated: string;
  monitoring: string;
  evacuation: Partial<Evacuation>;
  completionMinute?: number;
}

export const SAMPLE_PATIENTS: SamplePatient[] = [
  {
    startedMinutesAgo: 7 * 24 * 60 + 215,
    incidentMinutesBeforeStart: 6,
    details: {
      patientLabel: 'Raft guest',
      age: { value: 41, unit: 'years' },
      sex: 'Male',
      locationText: 'River left, below the second rapid',
    },
    subjective: {
      chiefComplaint: 'Bee sting, hives and wheeze',
      mechanism: 'Stung on the right forearm at lunch',
      symptoms: 'Itching, tight chest',
      allergies: 'Bee stings',
      medications: 'Carries two epinephrine auto-injectors',
      history: 'One similar reaction four years ago',
    },
    vitalSets: [
      {
        minute: 2,
        hr: 118,
        rr: 26,
        spo2: 93,
        avpu: 'A',
        breathingEffort: 'Labored',
        skinColor: 'Flushed',
      },
      { minute: 14, hr: 108, rr: 20, spo2: 96, avpu: 'A' },
      { minute: 45, hr: 92, rr: 16, spo2: 98, avpu: 'A' },
      {
        minute: 110,
        hr: 80,
        rr: 14,
        spo2: 98,
        avpu: 'A',
        breathingEffort: 'Easy',
        skinColor: 'Pink',
      },
    ],
    interventions: [
      {
        minute: 4,
        description: 'Own auto-injector, right thigh',
        response: 'Wheeze gone after 8 min',
      },
    ],
    findings: {
      chest: 'Wheeze on both sides',
      rightArm: 'Sting site swollen, 5 cm',
      skin: 'Hives on trunk and arms',
    },
    unexaminedRegions: [],
    problems: ['Anaphylaxis, treated'],
    anticipated: 'Return of symptoms',
    monitoring: 'Breathing and skin until handover',
    evacuation: {
      urgency: 'Urgent',
      mode: 'Vehicle',
      destination: 'Take-out ramp',
      handoverTo: 'County ambulance 4',
    },
    completionMinute: 125,
  },
  {
    startedMinutesAgo: 26 * 60,
    incidentMinutesBeforeStart: 180,
    details: { locationText: 'High camp, 3,900 m' },
    subjective: {
      chiefComplaint: 'Headache and nausea at altitude',
      mechanism: 'Climbed 1,100 m in one day',
      medications: 'None known',
      painScore: 5,
    },
    vitalSets: [
      { minute: 5, hr: 98, rr: 22, spo2: 84, avpu: 'A', orientation: 4 },
      { minute: 240, hr: 94, rr: 20, spo2: 85, avpu: 'A' },
      { minute: 960, hr: 88, rr: 18, spo2: 88, avpu: 'A' },
      {
        minute: 1500,
        hr: 82,
        rr: 18,
        spo2: 90,
        avpu: 'A',
        orientation: 4,
        painScore: 1,
        note: 'Ate a full meal',
      },
    ],
    interventions: [
      { minute: 15, description: 'Ascent stopped, fluids', response: '' },
      { minute: 1490, description: 'Second rest day agreed', response: '' },
    ],
    findings: {},
    unexaminedRegions: ['abdomen', 'pelvis', 'upperBack', 'lowerBack'],
    problems: ['Acute mountain sickness, possible'],
    anticipated: '',
    monitoring: 'Gait and breathing, morning and evening',
    evacuation: { conditions: 'Clear, calm. Descent route takes 4 h.' },
  },
  {
    startedMinutesAgo: 53,
    incidentMinutesBeforeStart: 5,
    details: {
      patientLabel: 'J.R.',
      age: { value: 34, unit: 'years' },
      sex: 'Female',
      weight: { value: 61, unit: 'kg' },
      locationText: 'Granite Pass, east switchbacks',
    },
    subjective: {
      chiefComplaint: 'Left ankle pain, cannot bear weight',
      mechanism: 'Slipped on wet rock',
      painScore: 6,
      allergies: 'Penicillin (rash)',
      medications: 'None known',
      lastIntake: 'Lunch and 1 L of water two hours ago',
    },
    vitalSets: [
      { minute: 7, hr: 88, rr: 18, spo2: 97, sbp: 128, dbp: 84, tempC: 36.4, avpu: 'A' },
      { minute: 24, hr: 96, rr: 18, spo2: 97, sbp: 124, dbp: 82, avpu: 'A' },
      {
        minute: 47,
        hr: 104,
        rr: 20,
        spo2: 96,
        sbp: 118,
        dbp: 78,
        avpu: 'A',
        orientation: 4,
        pulseStrength: 'Strong',
        pulseRhythm: 'Regular',
        skinColor: 'Pale',
        skinTemperature: 'Cool',
      },
    ],
    interventions: [
      { minute: 15, description: 'Moved onto pad, dry layers', response: 'Shivering stopped' },
      { minute: 36, description: 'Splint, left ankle', response: 'Pain 6 to 3. CSM intact after.' },
    ],
    findings: { leftLeg: 'Outer ankle swollen and tender. CSM intact in toes.' },
    unexaminedRegions: ['upperBack', 'lowerBack', 'rightLeg', 'skin'],
    problems: ['Unusable left ankle, possible fracture', 'Cold and wet'],
    anticipated: 'More swelling inside the splint. Further cooling while we wait for the litter.',
    monitoring: 'Vitals and toes every 20 min',
    evacuation: {
      urgency: 'NonUrgent',
      mode: 'CarryOut',
      reasons: 'Cannot bear weight; 6 km to the road',
      conditions: 'Steep trail, rain, two hours of light left',
      destination: 'East trailhead',
    },
  },
];
