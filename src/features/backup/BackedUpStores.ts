import type { Persistence } from '../../shared/persistence/persistence';
import type { ToastStore } from '../../shared/toastStore';
import type { BenchStore } from '../bench/benchStore';
import type { DesignsStore } from '../bench/designsStore';
import type { ReadingStore } from '../handbook/readingStore';
import type { LogStore } from '../log/logStore';
import type { ProofStore } from '../proof/proofStore';
import type { QuizStore } from '../quiz/quizStore';
import type { SettingsStore } from '../settings/settingsStore';
import type { MillingSessionsStore } from '../stones/millingSessionsStore';
import type { StonesStore } from '../stones/stonesStore';
import type { BackupStore } from './backupStore';

/** The stores that a backup reads and a restore updates. */
export interface BackedUpStores {
  persistence: Persistence;
  toasts: ToastStore;
  settings: SettingsStore;
  bench: BenchStore;
  designs: DesignsStore;
  stones: StonesStore;
  millingSessions: MillingSessionsStore;
  log: LogStore;
  proof: ProofStore;
  quiz: QuizStore;
  reading: ReadingStore;
  backup: BackupStore;
}
