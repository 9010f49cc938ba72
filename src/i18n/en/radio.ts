import { formatCount } from '../formatCount';

export const RADIO_STRINGS = {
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
} as const;
