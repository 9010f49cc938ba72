import type { ExamRegion } from '../../domain/exam';
import type { RegionEntry } from '../../domain/regionHistory';
import { HistoryEntryEditor } from '../entries/HistoryEntryEditor';
import { useEntrySheets } from '../entries/useEntrySheets';

export interface RegionEntrySheets {
  addRecheck(region: ExamRegion): void;
  editRegionEntry(entry: RegionEntry): void;
}

export function useRegionEntrySheets(): RegionEntrySheets {
  const { openEntry } = useEntrySheets(HistoryEntryEditor);
  return {
    addRecheck: (region) =>
      openEntry((now, id) => ({
        kind: 'history',
        openedAt: now,
        record: { kind: 'recheck', id, at: now, sortAt: now, region, text: '' },
      })),
    editRegionEntry: (record) => openEntry((now) => ({ kind: 'history', openedAt: now, record })),
  };
}
