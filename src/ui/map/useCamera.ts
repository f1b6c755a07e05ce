import {useState} from 'react';
import type {MapRegion} from '../../domain/mapRegion';

export interface Camera {
  /** Where the map was last sent. */
  target: MapRegion;
  /** What it shows now. */
  inView: MapRegion;
  moveTo(region: MapRegion): void;
  onMoved(region: MapRegion): void;
}

export function useCamera(start: () => MapRegion): Camera {
  const [target, moveTo] = useState(start);
  const [inView, onMoved] = useState(target);
  return {target, inView, moveTo, onMoved};
}
