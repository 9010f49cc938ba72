export { OverviewScreen as default } from '../../../src/note/overview/OverviewScreen';
