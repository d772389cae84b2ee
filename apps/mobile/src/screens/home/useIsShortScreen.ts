import { useWindowDimensions } from 'react-native';

/** Whether Home must save room for its total, form, chips and button to fit without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 760;
}
