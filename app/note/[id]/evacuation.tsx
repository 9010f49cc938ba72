export { EvacuationScreen as default } from '../../../src/note/evacuation/EvacuationScreen';
