import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function deviceName(): string {
  return Constants.deviceName ?? (Platform.OS === 'ios' ? 'iPhone' : 'Android');
}
