export { RouteNotFoundScreen as default } from '../src/recovery/RecoveryScreens';
