import {useState} from 'react';
import {isStubStyle, type StubStyle} from '../../domain/sharing/catalogue';
import type {CardRequest} from '../../domain/sharing/content';
import {
  useLazyGetStubStyleQuery,
  useSaveStubStyleMutation,
} from '../../state/cardsApi';
import type {EndpointError} from '../../state/failure';
import {useCardLock} from './useCardLock';

interface CardChoice {
  request: CardRequest;
  error?: EndpointError;
  chooseSubject(subject: string): void;
  chooseStyle(style: StubStyle): void;
  /** For a stub that is shared in the style that it opened in. */
  rememberStyle(): void;
}

/** Which card the editor shows, and about what. Each show keeps its own stub style. */
export function useCardChoice(opensOn: CardRequest): CardChoice {
  const [request, setRequest] = useState(opensOn);
  const [readStyle] = useLazyGetStubStyleQuery();
  const [saveStyle, {error}] = useSaveStubStyleMutation();
  const {isLocked, whenUnlocked} = useCardLock();

  const remember = ({id, subject}: CardRequest): void => {
    if (isStubStyle(id) && subject) {
      saveStyle({concertId: subject, style: id});
    }
  };

  return {
    request,
    error,
    async chooseSubject(subject) {
      const style = isStubStyle(request.id) && (await readStyle(subject)).data;
      setRequest({id: style && !isLocked(style) ? style : request.id, subject});
    },
    chooseStyle: id =>
      whenUnlocked(id, () => {
        setRequest({...request, id});
        remember({...request, id});
      }),
    rememberStyle: () => remember(request),
  };
}
