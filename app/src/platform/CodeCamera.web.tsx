import {
  type CSSProperties,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';

import type { CameraState, CodeCameraComponent } from './contracts';
import { readVideo } from './scanning/readVideo.web';
import { useLatest } from './useLatest';

const REAR_CAMERA: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: 1920, height: 1080 },
};

const STATE_BY_ERROR: Record<string, CameraState> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'absent',
  OverconstrainedError: 'absent',
};

function hasTorch(track: MediaStreamTrack): boolean {
  const capabilities: object = track.getCapabilities?.() ?? {};
  return 'torch' in capabilities && Boolean(capabilities.torch);
}

function watchVisibility(listener: () => void): () => void {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

export const CodeCamera: CodeCameraComponent = props => {
  const latest = useLatest(props);
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const visible = useSyncExternalStore(watchVisibility, () => !document.hidden);
  const running = props.active && visible;

  useEffect(() => {
    const video = videoRef.current;
    if (!running || !video) return;
    const controller = new AbortController();
    const { signal } = controller;
    const report = (state: CameraState, torch = false): void => {
      if (!signal.aborted) latest.current.onState(state, torch);
    };
    const fail = (state: CameraState): void => {
      report(state);
      controller.abort();
    };

    const run = async (): Promise<void> => {
      const stream = await navigator.mediaDevices.getUserMedia(REAR_CAMERA);
      const camera = stream.getVideoTracks()[0]!;
      if (signal.aborted) return camera.stop();
      signal.addEventListener('abort', () => {
        camera.stop();
        video.srcObject = null;
        setTrack(null);
      });
      camera.onended = () => fail('failed');
      video.srcObject = stream;
      await video.play();
      setTrack(camera);
      report('ready', hasTorch(camera));
      await readVideo(
        video,
        () => latest.current.region,
        codes => latest.current.onCodes(codes),
        signal,
      );
    };

    if (!window.isSecureContext) return report('insecure');
    report('starting');
    run().catch((error: Error) => fail(STATE_BY_ERROR[error.name] ?? 'failed'));
    return () => controller.abort();
  }, [running, latest]);

  useEffect(() => {
    if (!track || !hasTorch(track)) return;
    const light = { torch: props.torch } as MediaTrackConstraintSet;
    track
      .applyConstraints({ ...track.getConstraints(), advanced: [light] })
      .catch(() => undefined);
  }, [track, props.torch]);

  return <video ref={videoRef} style={fill} muted playsInline aria-hidden />;
};

const fill: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
