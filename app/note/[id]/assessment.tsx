export { AssessmentScreen as default } from '../../../src/note/assessment/AssessmentScreen';
