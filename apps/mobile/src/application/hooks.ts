import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppState } from '../state/root';
import type { AppStore } from './launch';
import type { AppDispatch } from './useCase';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();
