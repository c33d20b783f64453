import type { Point } from '@meal-decider/core/places/geometry';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { currentScope } from '~/store/scope';
import { logError } from '~/utils/log';

/** Why there is no position: never asked for, refused, or the device could not tell. */
export type NoPosition = 'unasked' | 'denied' | 'unavailable';

const PATIENCE_MS = 15_000;
// `maximumAge` is the browser's. Without it, Expo accepts a remembered position of any age there.
const OPTIONS = { accuracy: Accuracy.Balanced, maximumAge: 60_000 };

/** The device's position. The system asks for permission only if `mayAsk` is set. */
export async function readPosition(mayAsk: boolean): Promise<Point | NoPosition> {
  try {
    const { status, canAskAgain } = await (mayAsk
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync());
    if (status === PermissionStatus.UNDETERMINED) return 'unasked';
    // Android's "Only this time" ends as a refusal that may be asked again. A browser never may.
    const hasLapsed = Platform.OS === 'android' && canAskAgain && !mayAsk;
    if (status === PermissionStatus.DENIED) return hasLapsed ? 'unasked' : 'denied';
    // Android would otherwise offer to switch location on at every visit.
    const fix = await Promise.race([
      getCurrentPositionAsync({ ...OPTIONS, mayShowUserSettingsDialog: mayAsk }),
      currentScope().sleep(PATIENCE_MS),
    ]);
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
  } catch (error) {
    logError('find the position', error);
    return 'unavailable';
  }
}
