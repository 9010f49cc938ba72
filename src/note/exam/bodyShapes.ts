import type { ExamRegion } from '../../domain/exam';

export interface RegionShape {
  path: string;
  center: [x: number, y: number];
}

export const FIGURE_SIZE = { width: 84, height: 176 };

export const SWATCH_SHAPE: RegionShape = {
  path: 'M6 1h8q5 0 5 5v8q0 5-5 5H6q-5 0-5-5V6q0-5 5-5z',
  center: [10, 10],
};

const SCALP: RegionShape = { path: 'M31 11.5C31 5 35.5 1 42 1s11 4 11 10.5z', center: [42, 7] };
const FACE: RegionShape = {
  path: 'M31 13.5h22C53 21 48 27 42 27s-11-6-11-13.5z',
  center: [42, 19.5],
};
const BACK_OF_HEAD: RegionShape = {
  path: 'M31 12C31 5 35.5 1 42 1s11 4 11 11c0 8-5 15-11 15s-11-7-11-15z',
  center: [42, 13],
};
const NECK: RegionShape = { path: 'M36 27.5q6 3.5 12 0l1.5 8.5h-15z', center: [42, 32.5] };
const UPPER_TRUNK: RegionShape = {
  path: 'M31 38h22q7 0 7 6l-2 19H26l-2-19q0-6 7-6z',
  center: [42, 50],
};
const LOWER_TRUNK: RegionShape = {
  path: 'M26 65h32q-2 9-.5 18h-31q1.5-9-.5-18z',
  center: [42, 74],
};
const PELVIS: RegionShape = { path: 'M26.3 85h31.4l2 9L44 102h-4l-15.7-8z', center: [42, 92] };

// The limbs are named from the viewer's side. The two views assign them to the patient's sides.
const VIEWER_LEFT_ARM: RegionShape = {
  path: 'M21.5 40q-7 1-9 10L7 74l-5 22q-1 7 4 7.5 3.5 0 5-5.5l6-22 6-17z',
  center: [15.5, 60],
};
const VIEWER_RIGHT_ARM: RegionShape = {
  path: 'M62.5 40q7 1 9 10L77 74l5 22q1 7-4 7.5-3.5 0-5-5.5l-6-22-6-17z',
  center: [68.5, 60],
};
const VIEWER_LEFT_LEG: RegionShape = {
  path: 'M24 96.5l16.5 8L39 134l-1 36q0 5-5 5h-6q-4-1-2-4l3.5-5-2.5-32q-3-20-2-37.5z',
  center: [32.5, 122],
};
const VIEWER_RIGHT_LEG: RegionShape = {
  path: 'M60 96.5l-16.5 8L45 134l1 36q0 5 5 5h6q4-1 2-4l-3.5-5 2.5-32q3-20 2-37.5z',
  center: [51.5, 122],
};

export const FRONT_SHAPES: [ExamRegion, RegionShape][] = [
  ['head', SCALP],
  ['face', FACE],
  ['neck', NECK],
  ['chest', UPPER_TRUNK],
  ['abdomen', LOWER_TRUNK],
  ['pelvis', PELVIS],
  ['rightArm', VIEWER_LEFT_ARM],
  ['leftArm', VIEWER_RIGHT_ARM],
  ['rightLeg', VIEWER_LEFT_LEG],
  ['leftLeg', VIEWER_RIGHT_LEG],
];

export const BACK_SHAPES: [ExamRegion, RegionShape][] = [
  ['head', BACK_OF_HEAD],
  ['neck', NECK],
  ['upperBack', UPPER_TRUNK],
  ['lowerBack', LOWER_TRUNK],
  ['pelvis', PELVIS],
  ['leftArm', VIEWER_LEFT_ARM],
  ['rightArm', VIEWER_RIGHT_ARM],
  ['leftLeg', VIEWER_LEFT_LEG],
  ['rightLeg', VIEWER_RIGHT_LEG],
];
