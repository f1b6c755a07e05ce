import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Privacy} from '../../../cards/kit/stage';
import {CARDS} from '../../../domain/sharing/catalogue';
import type {CardContent} from '../../../domain/sharing/content';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Notice} from '../../../ui/Notice';
import {ProgressBar} from '../../../ui/ProgressBar';
import {RoundButton} from '../../../ui/RoundButton';
import {useSheet} from '../../../ui/useSheet';
import {useCardLock} from '../useCardLock';
import {ExportStage} from './ExportStage';
import {useExporter, type Video} from './useExporter';
import {VideoSheet} from './VideoSheet';

interface Props {
  content: CardContent;
  privacy: Privacy;
  onExport(): void;
}

const FAILURES = {
  image:
    'The image couldn’t be made. Check that your phone has free space, and try again.',
  video:
    'The video couldn’t be made. You can still share this card as an image.',
  sharing: 'The card couldn’t be handed over. Please try again.',
};

export function ExportControls({content, privacy, onExport}: Props): ReactNode {
  const {job, progress, failed, shareImage, makeVideo, send, cancel} =
    useExporter(content, privacy);
  const {whenUnlocked} = useCardLock();
  const videoSheet = useSheet();
  const [video, setVideo] = useState<Video | null>(null);
  const disabled = content.facts === null || job !== null;
  const percent = Math.round(progress * 100);

  // A trial can end while the editor is open.
  const exporting = (action: () => void) => (): void =>
    whenUnlocked(content.id, () => {
      onExport();
      action();
    });
  const handleShareSheet = exporting(() => shareImage('sheet'));
  const handleVideo = exporting(async () => {
    const made = await makeVideo();
    if (made) {
      setVideo(made);
      videoSheet.open();
    }
  });

  return (
    <>
      {job && <ExportStage {...job.stage} />}
      <Notice message={failed && FAILURES[failed]}>
        {failed === 'video' && (
          <Button
            kind="plain"
            label="Share the image"
            onPress={handleShareSheet}
          />
        )}
      </Notice>
      {job?.medium === 'video' ? (
        <View style={styles.row}>
          <View style={styles.main}>
            <AppText variant="label">Making your video… {percent}%</AppText>
            <ProgressBar label="Making your video" share={progress} />
          </View>
          <Button kind="secondary" label="Cancel" onPress={cancel} />
        </View>
      ) : (
        <View style={styles.row}>
          <View style={styles.main}>
            <Button
              label="Send to Stories"
              isBusy={job !== null}
              disabled={disabled}
              onPress={exporting(() => shareImage('stories'))}
            />
          </View>
          {CARDS[content.id].moves && (
            <RoundButton
              icon="movie-open-play-outline"
              label="Make a video"
              disabled={disabled}
              onPress={handleVideo}
            />
          )}
          <RoundButton
            icon="export-variant"
            label="Share or save image"
            disabled={disabled}
            onPress={handleShareSheet}
          />
        </View>
      )}
      <VideoSheet sheet={videoSheet} video={video} onSend={send} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  main: {flex: 1, gap: space.sm},
});
