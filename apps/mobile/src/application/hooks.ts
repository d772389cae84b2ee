import { useDispatch, useSelector, useStore } from 'react-redux';

import type { RootState } from '../state/root';
import type { AppStore } from './session/launch';
import type { AppDispatch } from './useCase';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
