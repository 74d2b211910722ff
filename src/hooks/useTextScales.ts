import { useWindowDimensions } from 'react-native';

export const useTextScales = () => ({ textScale: useWindowDimensions().fontScale, manualTextScale: 1 });
