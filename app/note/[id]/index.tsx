export { OverviewScreen as default } from '../../../src/overview/OverviewScreen';
