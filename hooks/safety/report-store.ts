import { create } from 'zustand';

import type { ReportTarget } from '@/domain/safety/reports';

/** The target of the open report sheet. */
export const useReportStore = create<{ target: ReportTarget | null }>(() => ({ target: null }));

export function openReportSheet(target: ReportTarget): void {
  useReportStore.setState({ target });
}

export function closeReportSheet(): void {
  useReportStore.setState({ target: null });
}
