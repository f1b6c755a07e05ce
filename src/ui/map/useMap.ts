import {useState} from 'react';
import type {MapView} from '../../services/map';
import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../useIsOnline';

export interface WorkingMap {
  View: MapView;
  onTilesFailed(): void;
}

interface MissingMap {
  View: null;
  /** Written for the user. */
  reason: string;
  retry?(): void;
}

/** The map, or why there is none just now. */
export function useMap(): WorkingMap | MissingMap {
  const {MapView: View} = useServices();
  const isOnline = useIsOnline();
  const [haveTilesFailed, setHaveTilesFailed] = useState(false);

  if (!View) {
    return {View: null, reason: 'This version of the app has no map.'};
  }
  if (!isOnline) {
    return {View: null, reason: 'You’re offline, so the map can’t load.'};
  }
  if (haveTilesFailed) {
    return {
      View: null,
      reason: 'The map didn’t load.',
      retry: () => setHaveTilesFailed(false),
    };
  }
  return {View, onTilesFailed: () => setHaveTilesFailed(true)};
}
