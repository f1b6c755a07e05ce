import {delay} from 'es-toolkit/promise';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {
  CaptureViewProps,
  CardCamera,
  CardFile,
  CardServices,
} from '../../src/services/cards';

const ENCODING_MS = 20;

export class FakeCardServices implements CardServices {
  hasInstagram = true;
  broken: 'image' | 'video' | 'sharing' | null = null;
  framesRecorded = 0;
  /** Called at the moment a picture is taken. */
  onPhotograph = () => {};
  readonly shared: {to: 'stories' | 'sheet'; mimeType: string}[] = [];

  private readonly camera: CardCamera = {
    photograph: async () => {
      this.failIfBroken('image');
      this.onPhotograph();
      return {uri: 'file:///cache/card.png', mimeType: 'image/png'};
    },
    record: async ({frameCount, onFrame, signal}) => {
      for (let frame = 0; frame < frameCount; frame += 1) {
        this.failIfBroken('video');
        if (signal.aborted) {
          throw new Error('Recording was aborted');
        }
        await onFrame(frame);
        await delay(ENCODING_MS);
        this.framesRecorded += 1;
      }
      return {uri: 'file:///cache/card.mp4', mimeType: 'video/mp4'};
    },
  };

  readonly CaptureView = captureViewOf(this.camera);

  async stillOf() {
    return 'file:///cache/still.jpg';
  }

  async canSendToStories() {
    return this.hasInstagram;
  }

  async sendToStories({mimeType}: CardFile) {
    this.failIfBroken('sharing');
    this.shared.push({to: 'stories', mimeType});
  }

  async openShareSheet({mimeType}: CardFile) {
    this.failIfBroken('sharing');
    this.shared.push({to: 'sheet', mimeType});
  }

  private failIfBroken(part: string) {
    if (this.broken === part) {
      throw new Error(`The ${part} failed.`);
    }
  }
}

function captureViewOf(camera: CardCamera) {
  return function FakeCaptureView({ref, children}: CaptureViewProps) {
    useImperativeHandle(ref, () => camera);
    return <View testID="captured">{children}</View>;
  };
}
