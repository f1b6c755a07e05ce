import {skipToken} from '@reduxjs/toolkit/query/react';
import {uniq} from 'es-toolkit/array';
import {useEffect, useState, type ReactNode} from 'react';
import {artistQuerySchema} from '../../../../protocol/artists';
import {useServices} from '../../../services/ServicesContext';
import {
  useSavePreferencesMutation,
  useSettings,
} from '../../../state/settingsApi';
import {useLookUpArtistsQuery} from '../../../state/syncApi';
import {Chip} from '../../../ui/Chip';
import {ChipRow} from '../../../ui/ChipRow';
import {Suggestions} from '../../../ui/form/Suggestions';
import {useIsOnline} from '../../../ui/useIsOnline';

interface Props {
  typed: string;
  /** Names that are already chosen or suggested. Another spelling is still offered: "Björk" for "bjork". */
  except: string[];
  onPick(name: string): void;
}

const TYPING_PAUSE_MS = 300;

/** The server's suggestions for an artist, or the offer to switch them on. */
export function OnlineArtists(props: Props): ReactNode {
  const {serverUrl} = useServices().sync;
  const {searchArtistsOnline} = useSettings();
  const isOnline = useIsOnline();
  const [save] = useSavePreferencesMutation();

  if (
    serverUrl === null ||
    !isOnline ||
    !artistQuerySchema.safeParse({q: props.typed}).success
  ) {
    return null;
  }
  return searchArtistsOnline ? (
    <Matches {...props} />
  ) : (
    <ChipRow>
      <Chip
        icon="web"
        label="Also search online"
        onPress={() => save({searchArtistsOnline: true})}
      />
    </ChipRow>
  );
}

function Matches({typed, except, onPick}: Props): ReactNode {
  const [search, setSearch] = useState<string>();
  const {data = []} = useLookUpArtistsQuery(search ?? skipToken);

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <Suggestions
      icon="web"
      items={uniq(data).filter(name => !except.includes(name))}
      labelOf={name => name}
      onPick={onPick}
    />
  );
}
