export { EvacuationScreen as default } from '../../../src/evacuation/EvacuationScreen';
