export { HandoffScreen as default } from '../../../src/note/handoff/HandoffScreen';
