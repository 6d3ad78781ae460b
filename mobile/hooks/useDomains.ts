import type { Domain } from '@clickweir/contract';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferences';
import { selectActiveDomain, selectDomains } from '@/store/selectors';

const NONE: Domain[] = [];

export function useDomains(): { domains: Domain[]; active: Domain | undefined; activate: (id: string) => void } {
  const dispatch = useDispatch();
  return {
    domains: useAppSelector(selectDomains) ?? NONE,
    active: useAppSelector(selectActiveDomain),
    activate: useCallback((id) => void dispatch(preferencesChanged({ activeDomainId: id })), [dispatch]),
  };
}
