import {useImperativeHandle, useRef, type ReactNode} from 'react';
import {
  EXPORT_SIZE,
  type CaptureViewProps,
  type Recording,
} from '../../src/services/cards';

/** Draws the element, as it is now, at the size of an export. */
async function painterFor(
  element: HTMLElement,
): Promise<{canvas: OffscreenCanvas; paint(): Promise<void>}> {
  const {createContext, domToCanvas} = await import('modern-screenshot');
  const {width, height} = EXPORT_SIZE;
  const context = await createContext(element, {
    scale: width / element.offsetWidth,
  });
  const canvas = new OffscreenCanvas(width, height);
  return {
    canvas,
    paint: async () =>
      canvas
        .getContext('2d')
        ?.drawImage(await domToCanvas(context), 0, 0, width, height),
  };
}

async function encodeVideo(
  element: HTMLElement,
  {framesPerSecond, frameCount, onFrame, signal}: Recording,
): Promise<Blob> {
  const {BufferTarget, CanvasSource, Mp4OutputFormat, Output, QUALITY_HIGH} =
    await import('mediabunny');
  const {canvas, paint} = await painterFor(element);
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  const track = new CanvasSource(canvas, {codec: 'avc', bitrate: QUALITY_HIGH});
  output.addVideoTrack(track, {frameRate: framesPerSecond});
  await output.start();
  try {
    for (let frame = 0; frame < frameCount; frame += 1) {
      signal.throwIfAborted();
      await onFrame(frame);
      await paint();
      await track.add(frame / framesPerSecond, 1 / framesPerSecond);
    }
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
  return new Blob([output.target.buffer ?? ''], {type: 'video/mp4'});
}

export function BrowserCaptureView({
  ref,
  children,
}: CaptureViewProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    async photograph() {
      const {canvas, paint} = await painterFor(frame.current as HTMLElement);
      await paint();
      return {
        uri: URL.createObjectURL(await canvas.convertToBlob()),
        mimeType: 'image/png',
      };
    },
    async record(recording) {
      return {
        uri: URL.createObjectURL(
          await encodeVideo(frame.current as HTMLElement, recording),
        ),
        mimeType: 'video/mp4',
      };
    },
  }));
  return <div ref={frame}>{children}</div>;
}
