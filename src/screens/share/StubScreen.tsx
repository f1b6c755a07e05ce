import type {ReactNode} from 'react';
import {FREE_STUB_STYLE} from '../../domain/sharing/catalogue';
import type {ScreenProps} from '../../navigation/routes';
import {useGetStubStyleQuery} from '../../state/cardsApi';
import {Loaded} from '../../ui/Loaded';
import {CardEditor} from './components/CardEditor';
import {useCardLock} from './useCardLock';

export function StubScreen({route}: ScreenProps<'Stub'>): ReactNode {
  const {concertId} = route.params;
  const {isLocked} = useCardLock();
  const query = useGetStubStyleQuery(concertId);
  return (
    <Loaded query={query}>
      {style => (
        <CardEditor
          opensOn={{
            id: style && !isLocked(style) ? style : FREE_STUB_STYLE,
            subject: concertId,
          }}
        />
      )}
    </Loaded>
  );
}
