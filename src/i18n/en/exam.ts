import { formatCount } from '../formatCount';

export const EXAM_STRINGS = {
  exam: {
    regions: {
      head: 'Head',
      face: 'Face',
      neck: 'Neck',
      chest: 'Chest',
      abdomen: 'Abdomen',
      pelvis: 'Pelvis',
      upperBack: 'Upper back',
      lowerBack: 'Lower back',
      leftArm: 'Left arm',
      rightArm: 'Right arm',
      leftLeg: 'Left leg',
      rightLeg: 'Right leg',
      skin: 'Skin',
    },
    states: {
      NotExamined: 'Not examined',
      NoFindings: 'No findings',
      Findings: 'Findings',
      UnableToExamine: 'Unable to examine',
    },
    findingsField: (region: string) => `${region} findings`,
    progress: (count: number, total: number) => `${count} of ${total}`,
    examined: 'examined',
    markRest: 'Mark rest no findings',
    markedRest: (count: number) => `${formatCount(count, 'region')} marked no findings`,
    undo: 'Undo',
    notDescribed: 'Findings, not described',
    figure: 'Body figure',
    front: 'Front',
    back: 'Back',
    patientLeft: 'L',
    patientRight: 'R',
  },
} as const;
