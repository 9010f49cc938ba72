export { VitalsScreen as default } from '../../../src/vitals/VitalsScreen';
