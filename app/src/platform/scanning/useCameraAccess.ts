import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Camera } from 'react-native-vision-camera';

type Access = 'asking' | 'granted' | 'denied';

function isGranted(): boolean {
  return Camera.getCameraPermissionStatus() === 'granted';
}

/** Asks when the camera is first wanted, and notices a change made in Settings. */
export function useCameraAccess(wanted: boolean): {
  access: Access;
  inForeground: boolean;
} {
  const [asked, setAsked] = useState(false);
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!wanted || asked || isGranted()) return;
    // Android reads "denied" before the first request too, so the status cannot spare it.
    const settle = (): void => setAsked(true);
    Camera.requestCameraPermission().then(settle, settle);
  }, [wanted, asked]);

  const withoutGrant = asked ? 'denied' : 'asking';
  return {
    access: isGranted() ? 'granted' : withoutGrant,
    inForeground: appState !== 'background',
  };
}
