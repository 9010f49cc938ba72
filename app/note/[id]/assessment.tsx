export { AssessmentScreen as default } from '../../../src/assessment/AssessmentScreen';
