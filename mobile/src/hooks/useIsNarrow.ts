import { useWindowDimensions } from 'react-native';

/** True on the smallest phones, where a row may need a tighter layout. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < 360;
