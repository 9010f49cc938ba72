export { SubjectiveScreen as default } from '../../../src/subjective/SubjectiveScreen';
