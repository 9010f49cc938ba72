export { VitalsScreen as default } from '../../../src/note/vitals/VitalsScreen';
