import type {CardFile, CardServices} from '../../src/services/cards';
import {BrowserCaptureView} from './BrowserCaptureView';

async function download({uri, mimeType}: CardFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download =
    mimeType === 'video/mp4' ? 'loud-years.mp4' : 'loud-years.png';
  link.click();
}

/** A browser has no Instagram, and its share sheet is a download. */
export const browserCardServices: CardServices = {
  CaptureView: BrowserCaptureView,
  canSendToStories: async () => false,
  sendToStories: download,
  openShareSheet: download,
  async stillOf({uri}) {
    const {BlobSource, CanvasSink, Input, MP4} = await import('mediabunny');
    const video = new Input({
      formats: [MP4],
      source: new BlobSource(await (await fetch(uri)).blob()),
    });
    const track = await video.getPrimaryVideoTrack();
    const still =
      track && (await new CanvasSink(track, {width: 360}).getCanvas(0));
    if (!still) {
      throw new Error('The video has no frames.');
    }
    return (still.canvas as HTMLCanvasElement).toDataURL();
  },
};
