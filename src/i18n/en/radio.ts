import { COMPACT_WORDING, SPOKEN_WORDING } from './radioWording';
import { formatCount } from '../formatCount';

export const RADIO_STRINGS = {
  radio: {
    spoken: SPOKEN_WORDING,
    compact: COMPACT_WORDING,
    reportTitle: (patient: string, time: string) => `${patient}, report at ${time}`,
    updateTitle: (patient: string, time: string) => `${patient}, update at ${time}`,
    sceneTitle: (time: string) => `Scene report at ${time}`,
  },

  messages: {
    scene: 'Scene',
    prefix: (sender: string, time: string, position: number, total: number) =>
      `${sender} ${time} (${position}/${total})`,
    continued: (subject: string) => `${subject} cont`,
    unfinished: ' ...',
    correctedSubject: (subject: string) => `Corr. ${subject}`,
    replacedSubject: (subject: string) => `Wrong, ${subject}`,
    title: 'Short messages',
    summary: (count: number) => `${formatCount(count, 'message')}. Share each in turn.`,
    share: (position: number, total: number) => `Share ${position} of ${total}`,
    opened: 'Share sheet opened',
  },
} as const;
