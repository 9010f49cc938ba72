export { FileRecoveryScreen as default } from '../src/recovery/FileRecoveryScreen';
