import type { RouteQuery } from '@clickweir/contract';
import { useSaveFile } from '@/hooks/useSaveFile';
import { datesInFileName } from '@/store/dates';

export function useClicksFile(query: RouteQuery<'exportClicks'>): ReturnType<typeof useSaveFile> {
  const fileName = `${query.verdict ? `${query.verdict}-` : ''}clicks-${datesInFileName(query)}.csv`;
  return useSaveFile({ route: 'exportClicks', input: { query }, fileName });
}
