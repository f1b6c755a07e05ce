import {CachesDirectoryPath, copyFile} from '@dr.pogodin/react-native-fs';
import {useImperativeHandle, useRef, type ReactNode} from 'react';
import {PixelRatio, Platform, View} from 'react-native';
import {RecordingView, useViewRecorder} from 'react-native-view-recorder';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import {EXPORT_SIZE, type CaptureViewProps} from '../services/cards';
import {removeIfThere} from './paths';

/** In the internal cache, the only folder that Android will share from. Each export replaces the last. */
async function vacantPath(extension: string): Promise<string> {
  const path = `${CachesDirectoryPath}/loud-years.${extension}`;
  await removeIfThere(path);
  return path;
}

export function PhoneCaptureView({ref, children}: CaptureViewProps): ReactNode {
  const frame = useRef<View>(null);
  const recorder = useViewRecorder();

  useImperativeHandle(ref, () => ({
    async photograph() {
      // The library takes points on iOS and pixels on Android.
      const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const capture = await captureRef(frame, {
        format: 'png',
        result: 'tmpfile',
        width: EXPORT_SIZE.width / unit,
        height: EXPORT_SIZE.height / unit,
      });
      try {
        const path = await vacantPath('png');
        await copyFile(capture, path);
        return {uri: `file://${path}`, mimeType: 'image/png'};
      } finally {
        releaseCapture(capture);
      }
    },
    async record({framesPerSecond, frameCount, onFrame, signal}) {
      const output = await vacantPath('mp4');
      await recorder.record({
        ...EXPORT_SIZE,
        output,
        codec: 'h264',
        fps: framesPerSecond,
        totalFrames: frameCount,
        onFrame: ({frameIndex}: {frameIndex: number}) => onFrame(frameIndex),
        signal,
      });
      return {uri: `file://${output}`, mimeType: 'video/mp4'};
    },
  }));

  return (
    <RecordingView sessionId={recorder.sessionId}>
      <View ref={frame} collapsable={false}>
        {children}
      </View>
    </RecordingView>
  );
}
