import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';

import type { Services } from './ServicesContext';

export const DEVICE_SERVICES: Services = {
  storage: AsyncStorage,
  clipboard: { writeText: setStringAsync },
};
