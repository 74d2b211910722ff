import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Screens } from '../types/navigation';

export type ScreenProps<Name extends keyof Screens> = NativeStackScreenProps<Screens, Name>;
