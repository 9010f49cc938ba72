export { ExamScreen as default } from '../../../src/note/exam/ExamScreen';
