import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { Camera } from 'react-native-vision-camera';

import type { PermissionState } from './contracts';
import { host } from './host';
import { fixOptions, keptPosition } from './keptPosition';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

/** Android tells a refusal only in its answer to the request. */
let refusedOnAndroid = false;

async function permission(): Promise<PermissionState> {
  if (Platform.OS === 'android') {
    if (await PermissionsAndroid.check(COARSE)) return 'granted';
    return refusedOnAndroid ? 'denied' : 'unasked';
  }
  // The geolocation library cannot read the permission without prompting for it.
  const status = Camera.getLocationPermissionStatus();
  if (status === 'not-determined') return 'unasked';
  return status === 'granted' ? 'granted' : 'denied';
}

async function ask(): Promise<PermissionState> {
  if (Platform.OS === 'android') {
    const answers = await PermissionsAndroid.requestMultiple([COARSE, FINE]);
    refusedOnAndroid = answers[COARSE] !== 'granted';
    return permission();
  }
  const answer = await Geolocation.requestAuthorization('whenInUse');
  return answer === 'granted' ? 'granted' : 'denied';
}

export const position = keptPosition({
  permission,
  ask,
  locate: onFix =>
    Geolocation.getCurrentPosition(onFix, undefined, {
      ...fixOptions,
      showLocationDialog: false,
      forceRequestLocation: true,
    }),
  onForeground: host.onForeground,
});
