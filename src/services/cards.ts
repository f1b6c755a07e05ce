import type {ComponentType, ReactNode, Ref} from 'react';

/** In pixels. */
export const EXPORT_SIZE = {width: 1080, height: 1920};

/** It lasts until the next export of its kind. */
export interface CardFile {
  uri: string;
  mimeType: 'image/png' | 'video/mp4';
}

export interface Recording {
  framesPerSecond: number;
  frameCount: number;
  /** Called before each frame is taken, from 0. */
  onFrame(frame: number): Promise<void>;
  signal: AbortSignal;
}

export interface CardCamera {
  photograph(): Promise<CardFile>;
  /** An H.264 video. It rejects when aborted. */
  record(recording: Recording): Promise<CardFile>;
}

export interface CaptureViewProps {
  ref: Ref<CardCamera>;
  children: ReactNode;
}

export interface CardServices {
  /** Takes pictures of its children at `EXPORT_SIZE`. */
  CaptureView: ComponentType<CaptureViewProps>;
  /** The address of a small picture of a video's first frame. It rejects if the video cannot be played. */
  stillOf(video: CardFile): Promise<string>;
  /** False without Instagram, or in a build that has no Meta app id. */
  canSendToStories(): Promise<boolean>;
  sendToStories(file: CardFile): Promise<void>;
  /** Cancelling is no error. */
  openShareSheet(file: CardFile): Promise<unknown>;
}
