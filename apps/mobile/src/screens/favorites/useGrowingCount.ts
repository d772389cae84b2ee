import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const ROWS_A_STEP = 20;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** A list that can be dragged is not virtualised, so its rows are added as its end comes near. */
export function useGrowingCount(total: number): [count: number, onScroll: ScrollHandler] {
  const [count, setCount] = useState(ROWS_A_STEP);
  const onScroll: ScrollHandler = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height;
    if (isNearEnd && count < total) setCount(count + ROWS_A_STEP);
  };
  return [count, onScroll];
}
