import type { EXAM_STRINGS } from './exam';
import { NOTE_STRINGS } from './note';
import { formatCount } from '../formatCount';
import { formatOrdinal } from '../formatOrdinal';

type ExamRegion = keyof typeof EXAM_STRINGS.exam.regions;

const NO_REGION_ABBREVIATIONS: Partial<Record<ExamRegion, string>> = {};

/** The wording of a report that is read aloud. */
export const SPOKEN_WORDING = {
  patient: (patientNumber: number): string => `Patient ${patientNumber}`,
  incidentPosition: (position: number, total: number): string => `${position} of ${total} patients`,
  provider: (name: string): string => `From ${name}`,
  update: 'Update',
  nothingNew: (time: string): string => `Nothing new since ${time}`,
  notRecorded: (names: string): string => `Not recorded: ${names}`,
  notice: 'Notice',
  patientHeading: 'Patient',
  historyHeading: 'History',

  subjectAt: (subject: string, time: string): string => `${subject} at ${time}`,
  textAt: (text: string, time: string): string => `${text} at ${time}`,
  since: (text: string, time: string): string => `${text} since ${time}`,
  was: (text: string, previousText: string): string => `${text} (was ${previousText})`,
  earlier: (subject: string): string => `${subject} (earlier)`,

  correctionHeading: 'Corrections',
  correction: (subject: string): string => subject,
  corrected: (text: string, replacedText: string): string => `${text} (was: ${replacedText})`,
  withdrawn: 'Withdrawn',

  fields: {
    providerName: 'Provider',
    locationText: 'Location',
    outcome: 'Outcome',
    outcomeAt: 'Outcome time',
    urgency: 'Urgency',
    mode: 'Mode',
    destination: 'Destination',
    conditions: 'Terrain, weather, resources',
    age: 'Age',
    sex: 'Sex',
    weight: 'Weight',
    chiefComplaint: 'Complaint',
    mechanism: 'Mechanism',
    incidentAt: 'Incident time',
    onsetAt: 'Onset',
    allergies: 'Allergies',
    medications: 'Own medications',
    history: 'Pertinent history',
    symptoms: 'Symptoms',
    painScore: 'Initial pain',
    events: 'Events',
    anticipated: 'Anticipated problems',
    reasons: "Provider's reasons",
  },
  /** The summary reads this field without its label. */
  conditionsLabel: '',
  noteStarted: 'Recording started',
  firstNoteStarted: 'First note of incident started',
  incidentLocation: 'Incident location',
  firstProvider: 'First provider',
  moved: 'Moved',
  movedTo: (time: string): string => `Moved at ${time} to`,
  newProvider: 'New provider',
  evacuation: 'Evacuation',
  noUrgency: 'Urgency none',
  modes: {
    WalkOut: 'walk out',
    CarryOut: 'carry-out',
    Vehicle: 'by vehicle',
    Air: 'by air',
    Boat: 'by boat',
    Undecided: 'mode undecided',
  },
  sexes: { Female: 'Female', Male: 'Male', Other: 'Sex other' },
  sexesAfterAge: { Female: ', female', Male: ', male', Other: ', sex other' },
  age: NOTE_STRINGS.patient.age,

  problemsHeading: 'Problems',
  problemSubject: (position: number): string => `Problem ${position}`,
  problem: (position: number, text: string): string => `${position}. ${text}`,
  withdrawnProblem: 'Problem',

  ongoingHeading: 'Ongoing',
  ongoing: (text: string, start: string): string => `${text}, since ${start}`,
  durationUntil: (duration: string, time: string): string => `${duration} as of ${time}`,
  withDuration: (time: string, duration: string): string => `${time} (${duration})`,

  vitals: 'Vitals',
  signsAt: (time: string): string => `Signs at ${time}`,
  earlierSignsAt: (time: string): string => `Earlier signs at ${time}`,
  firstSet: 'First set',
  earlierNote: 'Earlier note',
  moreNotes: (count: number): string =>
    `${formatCount(count, 'more earlier note')} in the full note`,
  changedFrom: (text: string, previousText: string): string => `${text} from ${previousText}`,
  changedFromPhrase: (text: string, previousText: string): string =>
    `${text} (from ${previousText})`,
  takenAt: (time: string): string => `taken at ${time}`,

  regionAbbreviations: NO_REGION_ABBREVIATIONS,
  firstFinding: (region: string): string => `${region}, first`,
  examHeading: 'Exam',
  regionCount: (count: number): string => formatCount(count, 'region'),
  otherRegionCount: (count: number): string => formatCount(count, 'other region'),

  careAt: (category: string, time: string): string => `${category} at ${time}`,
  timeSpan: (start: string, end: string): string => `${start} to ${end}`,
  timeToday: (time: string): string => `${time} today`,
  stillOngoing: (start: string): string => `${start}, ongoing`,
  stopped: 'Stopped',
  started: (text: string, time: string): string => `${text}, started ${time}`,
  responseTo: (response: string, text: string, time: string): string =>
    `${response} (after ${text} at ${time})`,
  latestRepeat: (text: string, position: number): string =>
    `${text}, ${formatOrdinal(position)} time`,
  earlierRepeat: (text: string, position: number, total: number): string =>
    `${text} (${formatOrdinal(position)} of ${total})`,
  fluidTotals: 'Fluid totals',

  patientCount: (count: number): string => formatCount(count, 'patient'),
};

export type RadioWording = typeof SPOKEN_WORDING;

/** The wording of short messages. They have no headings, so each fact names itself. */
export const COMPACT_WORDING: RadioWording = {
  ...SPOKEN_WORDING,
  patient: (patientNumber) => `Pt${patientNumber}`,
  subjectAt: (subject, time) => `${subject} ${time}`,
  correction: (subject) => `Correction, ${subject}`,
  fields: {
    ...SPOKEN_WORDING.fields,
    destination: 'Dest',
    chiefComplaint: 'CC',
    conditions: 'Conditions',
    incidentAt: 'Incident',
    medications: 'Own meds',
    history: 'History',
    anticipated: 'Anticipated',
    reasons: 'Reasons',
  },
  modes: { ...SPOKEN_WORDING.modes, Undecided: 'mode TBD' },
  conditionsLabel: 'Conditions',
  evacuation: 'Evac',
  sexesAfterAge: { Female: ' F', Male: ' M', Other: ', sex other' },
  age: {
    years: (count) => `${count}y`,
    months: (count) => `${count}mo`,
    days: (count) => `${count}d`,
  },
  problem: (position, text) => `Problem ${position}: ${text}`,
  ongoing: (text, start) => `Ongoing since ${start}: ${text}`,
  signsAt: (time) => time,
  earlierSignsAt: (time) => `Earlier ${time}`,
  moreNotes: (count) => `${formatCount(count, 'earlier note')} not sent`,
  regionAbbreviations: { leftArm: 'L arm', rightArm: 'R arm', leftLeg: 'L leg', rightLeg: 'R leg' },
  careAt: (_category, time) => time,
  latestRepeat: (text, position) => `${text} (${formatOrdinal(position)})`,
};
