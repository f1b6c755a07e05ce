import {useCallback, useEffect, useRef, type ReactNode} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {CardPicture} from '../../../cards/CardPicture';
import type {Privacy} from '../../../cards/kit/stage';
import type {CardContent} from '../../../domain/sharing/content';
import {EXPORT_SIZE, type CardCamera} from '../../../services/cards';
import {useServices} from '../../../services/ServicesContext';

export interface ReadyStage {
  camera: CardCamera;
  /** Moves the badges to a time in their loop, and waits for that to be drawn. */
  seek(time: number): Promise<void>;
}

export interface ExportStageProps {
  content: CardContent;
  privacy: Privacy;
  onReady(stage: ReadyStage): void;
}

/** One frame for a change to reach the screen's thread, and one for it to be drawn. */
function nextPaint(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}

/** A copy of the card at the export's own size in pixels. It is ready once its photos have loaded. */
export function ExportStage({
  content,
  privacy,
  onReady,
}: ExportStageProps): ReactNode {
  const {CaptureView} = useServices().cards;
  const camera = useRef<CardCamera>(null);
  const photoLoads = useRef<Promise<void>[]>([]);
  const time = useSharedValue(0);
  const width = EXPORT_SIZE.width / PixelRatio.get();

  const handlePhotoLoading = useCallback(() => {
    let finish = (): void => {};
    photoLoads.current.push(new Promise(resolve => (finish = resolve)));
    return finish;
  }, []);

  // The photos' effects have run by now, since children's run first.
  useEffect(() => {
    const seek = (moment: number): Promise<void> => {
      time.set(moment);
      return nextPaint();
    };
    Promise.all(photoLoads.current)
      .then(nextPaint)
      .then(() => camera.current && onReady({camera: camera.current, seek}));
  }, [onReady, time]);

  return (
    // Out of the window, where Android records the view itself and not whatever covers it.
    <View aria-hidden style={[styles.stage, {width, left: -2 * width}]}>
      <CaptureView ref={camera}>
        <CardPicture
          content={content}
          width={width}
          time={time}
          onPhotoLoading={handlePhotoLoading}
          {...privacy}
        />
      </CaptureView>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {position: 'absolute', bottom: 0, pointerEvents: 'none'},
});
