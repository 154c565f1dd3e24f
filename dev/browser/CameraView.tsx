import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';
import type { CameraViewProps } from '../../platform/media';
import type { SampleReceiptName } from '../samples/receipts';
import { renderReceipt, TABLE_COLOR } from '../samples/renderReceipt';
import { useControl } from '../useControl';
import { encodeJpeg } from './images';

function SampleReceiptView({ ref, onReady, name }: CameraViewProps & { name: SampleReceiptName }) {
  const canvas = useMemo(() => renderReceipt(name), [name]);
  const imageUrl = useMemo(() => canvas.toDataURL('image/jpeg'), [canvas]);
  useImperativeHandle(ref, () => ({ takePhoto: () => encodeJpeg(canvas) }), [canvas]);

  return (
    <img
      src={imageUrl}
      alt=""
      onLoad={() => onReady({ hasTorch: true })}
      className="absolute inset-0 size-full object-contain"
      style={{ backgroundColor: TABLE_COLOR }}
    />
  );
}

function WebcamView({ ref, isActive, onReady, onError }: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      videoRef.current
        ? encodeJpeg(videoRef.current)
        : Promise.reject(new Error('The camera view is not mounted')),
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return;
    const pendingStream = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width: { ideal: 1920 } } })
      .then(stream => (video.srcObject = stream))
      .catch((cause: unknown) => reportError(new Error('getUserMedia failed', { cause })));
    return () => {
      void pendingStream.then(stream => stream?.getTracks().forEach(track => track.stop()));
    };
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onReady({ hasTorch: false })}
      className="absolute inset-0 size-full object-cover"
    />
  );
}

export function CameraView(props: CameraViewProps) {
  const name = useControl('sampleReceipt');
  return name ? <SampleReceiptView {...props} name={name} /> : <WebcamView {...props} />;
}
