export { ExamScreen as default } from '../../../src/exam/ExamScreen';
