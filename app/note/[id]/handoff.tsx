export { HandoffScreen as default } from '../../../src/handoff/HandoffScreen';
