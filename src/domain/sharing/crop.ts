import {attempt} from 'es-toolkit/util';
import {z} from 'zod';

const MAX_ZOOM = 4;

const share = z.number().min(0).max(1);
const cropSchema = z.object({
  zoom: z.number().min(1).max(MAX_ZOOM),
  x: share,
  y: share,
});

/**
 * At zoom 1 the photo just covers its frame. `x` and `y` are the shares of the overhang that lie to the left and
 * above. So no crop leaves a gap, in a frame of any shape or size.
 */
export type Crop = z.infer<typeof cropSchema>;

export const CENTRED: Crop = {zoom: 1, x: 0.5, y: 0.5};

export interface Size {
  width: number;
  height: number;
}

export function cropFrom(json: string | null): Crop {
  const [, crop] = attempt(() =>
    json ? cropSchema.parse(JSON.parse(json)) : null,
  );
  return crop ?? CENTRED;
}

// Gestures call what follows on the UI thread, where library functions cannot run.

function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** The size at which a photo of this shape just covers the frame. */
export function coverSize(aspect: number, frame: Size): Size {
  const width = Math.max(frame.width, frame.height * aspect);
  return {width, height: width / aspect};
}

export function overhangOf(crop: Crop, cover: Size, frame: Size): Size {
  'worklet';
  return {
    width: cover.width * crop.zoom - frame.width,
    height: cover.height * crop.zoom - frame.height,
  };
}

export function zoomed(crop: Crop, factor: number): Crop {
  'worklet';
  return {...crop, zoom: within(crop.zoom * factor, 1, MAX_ZOOM)};
}

export function dragged(
  crop: Crop,
  right: number,
  down: number,
  overhang: Size,
): Crop {
  'worklet';
  return {
    zoom: crop.zoom,
    x:
      overhang.width < 1
        ? crop.x
        : within(crop.x - right / overhang.width, 0, 1),
    y:
      overhang.height < 1
        ? crop.y
        : within(crop.y - down / overhang.height, 0, 1),
  };
}
