import type { KeyValueStorage } from '../domain/keyValueStorage';
import type { NoteStorage } from '../domain/repository';
import type { Clock } from '../domain/time';

export type HapticEffect = 'key' | 'confirm' | 'alert' | 'countEnd';

/** Everything that the app takes from the device. Each entry point supplies its own. */
export interface Services {
  noteStorage: NoteStorage;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  createId(): string;
  /** Opens the share sheet. Resolving does not imply that anything was sent. */
  shareText(message: string): Promise<void>;
  playHaptic(effect: HapticEffect): void;
  /** Android's Back calls only the newest `onPress`, until the returned function is called. */
  interceptBackButton(onPress: () => void): () => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  /** Styles what the system draws: the window background, navigation bar and share sheet. */
  setSystemAppearance(appearance: { isDark: boolean; backgroundColor: string }): void;
}
