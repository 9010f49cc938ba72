export { PlanScreen as default } from '../../../src/note/plan/PlanScreen';
