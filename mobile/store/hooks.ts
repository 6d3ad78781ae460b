import { useSelector, useStore } from 'react-redux';
import type { AppStore } from '.';
import type { RootState } from './state';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
