import {useEffect, useRef, useState} from 'react';
import {LOOP_SECONDS} from '../../../cards/kit/motion';
import type {Privacy} from '../../../cards/kit/stage';
import type {CardContent} from '../../../domain/sharing/content';
import type {CardFile} from '../../../services/cards';
import {useServices} from '../../../services/ServicesContext';
import type {ExportStageProps, ReadyStage} from './ExportStage';

const FRAMES_PER_SECOND = 30;
const FRAME_COUNT = LOOP_SECONDS * FRAMES_PER_SECOND;

export type Destination = 'stories' | 'sheet';
export type Medium = 'image' | 'video';

export interface Video {
  file: CardFile;
  stillUri: string;
}

interface Exporter {
  /** While there is one, an `ExportStage` must be drawn with its `stage`. */
  job: {medium: Medium; stage: ExportStageProps} | null;
  /** Of a video, from 0 to 1. */
  progress: number;
  failed: Medium | 'sharing' | null;
  shareImage(destination: Destination): Promise<void>;
  /** Null if it failed or was cancelled. */
  makeVideo(): Promise<Video | null>;
  send(file: CardFile, destination: Destination): Promise<void>;
  cancel(): void;
}

export function useExporter(content: CardContent, privacy: Privacy): Exporter {
  const {cards} = useServices();
  const [job, setJob] = useState<Exporter['job']>(null);
  const [progress, setProgress] = useState(0);
  const [failed, setFailed] = useState<Exporter['failed']>(null);
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function capture<Result>(
    medium: Medium,
    work: (stage: ReadyStage, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result | null> {
    running.current = new AbortController();
    const {signal} = running.current;
    setFailed(null);
    setProgress(0);
    try {
      const stage = await new Promise<ReadyStage>((onReady, reject) => {
        signal.addEventListener('abort', reject);
        setJob({medium, stage: {content, privacy, onReady}});
      });
      const result = await work(stage, signal);
      return signal.aborted ? null : result;
    } catch {
      setFailed(signal.aborted ? null : medium);
      return null;
    } finally {
      setJob(null);
    }
  }

  async function send(file: CardFile, destination: Destination): Promise<void> {
    try {
      if (destination === 'stories' && (await cards.canSendToStories())) {
        await cards.sendToStories(file);
      } else {
        await cards.openShareSheet(file);
      }
    } catch {
      setFailed('sharing');
    }
  }

  return {
    job,
    progress,
    failed,
    send,
    cancel: () => running.current?.abort(),
    async shareImage(destination) {
      const image = await capture('image', ({camera}) => camera.photograph());
      if (image) {
        await send(image, destination);
      }
    },
    makeVideo: () =>
      capture('video', async ({camera, seek}, signal) => {
        const file = await camera.record({
          framesPerSecond: FRAMES_PER_SECOND,
          frameCount: FRAME_COUNT,
          signal,
          onFrame: frame => {
            setProgress(frame / FRAME_COUNT);
            return seek(frame / FRAME_COUNT);
          },
        });
        return {file, stillUri: await cards.stillOf(file)};
      }),
  };
}
