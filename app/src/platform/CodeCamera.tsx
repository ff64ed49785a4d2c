import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type Orientation,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

import type { CameraState, CodeCameraComponent } from './contracts';
import { codesInRegion } from './scanning/codesInRegion';
import type { Size } from './scanning/geometry';
import { useCameraAccess } from './scanning/useCameraAccess';
import { useLatest } from './useLatest';

export const CodeCamera: CodeCameraComponent = props => {
  const { active, torch, region, onCodes } = props;
  const onState = useLatest(props.onState);
  // With the ultra-wide lens in the set, newer iPhones can focus on a label held close.
  const device = useCameraDevice('back', {
    physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'],
  });
  const { access, inForeground } = useCameraAccess(active && !!device);
  const [session, setSession] = useState<CameraState>('starting');
  const size = useRef<Size>(null);
  const orientation = useRef<Orientation>('portrait');

  const codeScanner = useCodeScanner({
    codeTypes: ['qr', 'data-matrix', 'code-128', 'code-39'],
    onCodeScanned(codes, sensor) {
      if (!active || !size.current) return;
      const preview = { size: size.current, orientation: orientation.current };
      const values = codesInRegion(codes, sensor, preview, region);
      setSession('ready');
      if (values.length > 0) onCodes(values);
    },
  });

  const withDevice = access === 'denied' ? 'denied' : session;
  const state = device ? withDevice : 'absent';
  const hasTorch = state === 'ready' && !!device?.hasTorch;
  useEffect(() => {
    if (active) onState.current(state, hasTorch);
  }, [active, state, hasTorch, onState]);

  if (!device || access !== 'granted') return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={active && inForeground}
      zoom={device.neutralZoom}
      torch={torch && hasTorch ? 'on' : 'off'}
      resizeMode="cover"
      // A surface view ignores clipping and shows through screen transitions.
      androidPreviewViewType="texture-view"
      codeScanner={codeScanner}
      onLayout={event => (size.current = event.nativeEvent.layout)}
      onPreviewOrientationChanged={turned => (orientation.current = turned)}
      onStarted={() => setSession('ready')}
      onStopped={() => setSession(was => (was === 'failed' ? was : 'starting'))}
      // Android also reports an error for a single bad frame, and goes on.
      onError={({ code }) =>
        setSession(was =>
          was === 'ready' && code === 'unknown/unknown' ? was : 'failed',
        )
      }
    />
  );
};
