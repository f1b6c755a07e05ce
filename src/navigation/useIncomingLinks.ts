import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {targetOfLink} from '../domain/links';
import {useAddConcert} from '../screens/diary/useAddConcert';
import {useServices} from '../services/ServicesContext';

/** Opens the screen that a link names, whether the link launched the app or arrived while it ran. */
export function useIncomingLinks(): void {
  const {links} = useServices();
  const navigation = useNavigation();
  const addConcert = useAddConcert();

  const handleLink = useEffectEvent((url: string): void => {
    const target = targetOfLink(url);
    if (target?.screen === 'concert') {
      navigation.navigate('Concert', {concertId: target.concertId});
    } else if (target?.screen === 'add') {
      addConcert();
    } else if (target?.screen === 'import') {
      navigation.dispatch(StackActions.push('Import', {incomingUrl: url}));
    }
  });

  useEffect(() => {
    links.initial().then(url => url && handleLink(url));
    return links.onIncoming(url => handleLink(url));
  }, [links]);
}
