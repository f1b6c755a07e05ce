import type {ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import type {CardFile} from '../../../services/cards';
import {radius} from '../../../theme/metrics';
import {Button} from '../../../ui/Button';
import {Sheet} from '../../../ui/Sheet';
import type {SheetControl} from '../../../ui/useSheet';
import type {Destination, Video} from './useExporter';

interface Props {
  sheet: SheetControl;
  video: Video | null;
  onSend(file: CardFile, destination: Destination): void;
}

export function VideoSheet({sheet, video, onSend}: Props): ReactNode {
  return (
    <Sheet {...sheet.props} title="Your video is ready">
      {video && (
        <>
          <Image
            accessibilityIgnoresInvertColors
            alt="The video’s first frame"
            source={{uri: video.stillUri}}
            style={styles.still}
          />
          <Button
            label="Send video to Stories"
            onPress={() => sheet.closeThen(() => onSend(video.file, 'stories'))}
          />
          <Button
            kind="secondary"
            label="Share or save video"
            onPress={() => sheet.closeThen(() => onSend(video.file, 'sheet'))}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  still: {
    alignSelf: 'center',
    width: 135,
    height: 240,
    borderRadius: radius.thumbnail,
  },
});
