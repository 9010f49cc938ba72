export { SubjectiveScreen as default } from '../../../src/note/subjective/SubjectiveScreen';
