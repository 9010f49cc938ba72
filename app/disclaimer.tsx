export { DisclaimerScreen as default } from '../src/disclaimer/DisclaimerScreen';
