import {noop} from 'es-toolkit/function';
import {useEffect, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import type {Services} from '../../services/Services';
import {useServices} from '../../services/ServicesContext';
import {failureFrom, type Failure} from '../../state/failure';
import {startApp, type OpenDiary} from '../../state/startApp';
import type {AppStore} from '../../state/store';
import {Screen} from '../../ui/Screen';
import {LaunchFailedScreen} from './LaunchFailedScreen';

/** Android can rebuild the screen while an import or a sync runs on, and the new screen must hear of its writes. */
const openDiaries = new WeakMap<Services, OpenDiary>();

/** Opens the diary, then provides its store to `children`. */
export function DiaryProvider({children}: {children: ReactNode}): ReactNode {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    const starting = startApp(services, openDiaries.get(services));
    starting.then(
      app => {
        openDiaries.set(services, {diary: app.diary, sync: app.sync});
        setStore(app.store);
      },
      error => setFailure(failureFrom(error)),
    );
    return () => {
      starting.then(app => app.stop(), noop);
    };
  }, [services, attempt]);

  if (store) {
    return <Provider store={store}>{children}</Provider>;
  }
  return failure ? (
    <LaunchFailedScreen
      failure={failure}
      onRetry={() => setAttempt(attempt + 1)}
    />
  ) : (
    <Screen />
  );
}
