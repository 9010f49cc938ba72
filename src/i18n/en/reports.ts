import { formatCount } from '../formatCount';

export const REPORTS_STRINGS = {
  handoff: {
    title: 'Handoff',
    view: 'View',
    tabs: { fullNote: 'Full note', radio: 'Radio', timeline: 'Timeline' },
    shareText: 'Share as text',
    shareFailed: 'Could not open the share sheet',
    documentTitle: 'SOAP note',
    draftNotice: 'Draft, not marked complete',
    patient: 'Patient',
    patientNumber: 'Patient number',
    incident: 'Incident',
    noteStarted: 'Note started',
    firstNoteStarted: 'First note of this incident started',
    utcOffset: 'All times',
    record: 'Record',
    noteStatus: 'Note status',
    status: 'Status',
    completed: 'Completed',
    objective: 'Objective',
    sectionLetters: {
      subjective: 'S',
      objective: 'O',
      assessment: 'A',
      plan: 'P',
      evacuation: 'E',
    },
    timeColumn: 'Time',
    setAt: (time: string) => `Set at ${time}`,
    problem: (position: number) => `Problem ${position}`,
    interventionAt: (time: string) => `Intervention at ${time}`,
    reasons: "Provider's reasons",
    nothingRecorded: 'Nothing recorded',
  },

  radio: {
    ageAndSex: 'Age and sex',
    time: 'Time',
    complaint: 'Complaint',
    findings: 'Findings',
    noFindings: (count: number) => `No findings in ${formatCount(count, 'region')}`,
    notExamined: (count: number) => `${formatCount(count, 'region')} not examined`,
    signs: 'Signs',
    signsAt: (time: string) => `Signs at ${time}`,
    treatment: 'Treatment',
    treatmentAt: (time: string) => `Treatment at ${time}`,
    reasons: 'Reasons',
    shareMessages: 'Share as short messages',
    messagesTitle: 'Short messages',
    messagesSummary: (count: number, limit: number) =>
      `${formatCount(count, 'message')} of up to ${limit} characters. Share each in turn.`,
    shorterLimit:
      'This note has a character that text messages store in a longer form, so each one holds less.',
    messagePrefix: (patientNumber: number, position: number, total: number) =>
      `Pt ${patientNumber} ${position}/${total}`,
    shareMessage: (position: number, total: number) => `Share ${position} of ${total}`,
    opened: 'Share sheet opened',
  },

  timeline: {
    vitals: 'Vitals',
    intervention: 'Intervention',
    completed: 'Marked complete',
    noTime: 'Time not recorded',
  },
} as const;
