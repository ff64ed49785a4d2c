import { useEffect } from 'react';
import { View } from 'react-native';

import { gps } from './geolocation';

type Status = 'granted' | 'denied' | 'not-determined';
/** A code's centre, in the sensor's pixels. */
type Placed = { value: string; x: number; y: number };

const SENSOR = { width: 1920, height: 1080 };
const VIEW = { x: 0, y: 0, width: 390, height: 844 };

const initial = () => ({
  status: 'granted' as Status,
  /** What the user says when asked. */
  answer: 'granted' as Status,
  prompts: 0,
  device: { hasTorch: true, neutralZoom: 1 } as object | undefined,
});

export const camera = {
  ...initial(),
  /** Those of the mounted camera. */
  props: undefined as any,
  reset: () => void Object.assign(camera, initial()),

  /** One frame with these labels, each a little above the middle of the view. Call inside `act`. */
  show(...values: string[]) {
    camera.showAt(values.map(value => ({ value, x: 760, y: 540 })));
  },

  showAt(codes: Placed[]) {
    if (!camera.props?.isActive) return;
    camera.props.codeScanner.onCodeScanned(
      codes.map(({ value, x, y }) => ({
        type: 'qr',
        value,
        frame: { x: x - 50, y: y - 50, width: 100, height: 100 },
      })),
      SENSOR,
    );
  },
};

export function Camera(props: any) {
  useEffect(() => {
    camera.props = props;
    return () => void (camera.props = undefined);
  });
  useEffect(() => {
    camera.props.onLayout({ nativeEvent: { layout: VIEW } });
    if (props.isActive) camera.props.onStarted();
    else camera.props.onStopped();
  }, [props.isActive]);
  return <View testID="camera" />;
}

Camera.getCameraPermissionStatus = () => camera.status;
Camera.getLocationPermissionStatus = () => gps.status;
Camera.requestCameraPermission = async () => {
  if (camera.status === 'not-determined') {
    camera.prompts += 1;
    camera.status = camera.answer;
  }
  return camera.status;
};

export const useCameraDevice = () => camera.device;
export const useCodeScanner = (scanner: object) => scanner;
