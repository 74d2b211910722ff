import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createDevice } from './createDevice';

export const thisDevice = createDevice(createAsyncStorage);
