import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { Sighting } from '../../../domain/barcodes/BarcodeReader';
import { i18n } from '../../../i18n/i18n';
import { showMessage } from '../../../stores/overlays';
import type { FeedProps } from './feedProps';
import { barcodesIn, photoOf } from './videoFrames.web';

const BACK_CAMERA: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: 1920 },
};
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
/** Decoding shares the page's thread, which gets this long for itself between pictures. */
const REST_MS = 100;
const RETRY_MS = 2000;

/** Not expo-camera's web view, which misplaces barcodes and takes photos too small to read a label from. */
export function CameraFeed({ ref, torch, onStart, onFailure, onSighting }: FeedProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const hasTorch = track !== undefined && 'torch' in track.getCapabilities();
  const wantsBarcodes = onSighting !== undefined;
  const fail = useEffectEvent(onFailure);
  const report = useEffectEvent((sighting: Sighting) => onSighting?.(sighting));

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: async () => {
        if (!video.current) throw new Error('The camera has stopped');
        return photoOf(video.current);
      },
    }),
    [],
  );

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia(BACK_CAMERA);
    let isOpen = true;
    opening.then(
      (stream) => {
        if (!isOpen || !video.current) return;
        const [opened] = stream.getVideoTracks();
        opened?.addEventListener('ended', () => fail());
        video.current.srcObject = stream;
        setTrack(opened);
      },
      () => isOpen && fail(),
    );
    return () => {
      isOpen = false;
      opening.then((stream) => stream.getTracks().forEach((each) => each.stop())).catch(() => undefined);
    };
  }, []);

  useEffect(() => {
    if (hasTorch) track?.applyConstraints({ advanced: [{ torch } as object] }).catch(() => undefined);
  }, [track, hasTorch, torch]);

  useEffect(() => {
    if (!wantsBarcodes) return;
    let isLooking = true;
    let hasWarned = false;
    const look = async (): Promise<void> => {
      while (isLooking && video.current) {
        const sightings = await barcodesIn(video.current).catch(() => null);
        if (!isLooking) return;
        sightings?.forEach((sighting) => report(sighting));
        if (!sightings && !hasWarned) showMessage({ text: i18n.t('scan.barcode.noDecoder') });
        hasWarned ||= !sightings;
        await new Promise((resolve) => setTimeout(resolve, sightings ? REST_MS : RETRY_MS));
      }
    };
    void look();
    return () => {
      isLooking = false;
    };
  }, [wantsBarcodes]);

  return (
    <video
      ref={video}
      style={FILL}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={() => onStart({ hasTorch })}
    />
  );
}
