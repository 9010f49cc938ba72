export { SceneReportScreen as default } from '../../../src/note/handoff/radio/SceneReportScreen';
