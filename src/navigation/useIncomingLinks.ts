import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {isUnlocked} from '../domain/access';
import {targetOfLink} from '../domain/links';
import {useAddConcert} from '../screens/diary/useAddConcert';
import {useOpenPaywall} from '../screens/paywall/PaywallProvider';
import {useServices} from '../services/ServicesContext';
import {useTier} from '../state/useTier';
import {clearSheets} from '../ui/presentedSheets';

/** Opens the screen that a link or a notification names, whether it launched the app or arrived while it ran. */
export function useIncomingLinks(): void {
  const {links, reminders} = useServices();
  const navigation = useNavigation();
  const addConcert = useAddConcert();
  const openPaywall = useOpenPaywall();
  const tier = useTier();

  const openTarget = useEffectEvent((url: string): void => {
    const target = targetOfLink(url);
    if (target?.screen === 'concert') {
      navigation.navigate('Concert', {concertId: target.concertId});
    } else if (target?.screen === 'festival') {
      navigation.navigate('Festival', {festivalId: target.festivalId});
    } else if (target?.screen === 'add') {
      addConcert();
    } else if (target?.screen === 'import') {
      navigation.dispatch(StackActions.push('Import', {incomingUrl: url}));
    } else if (target?.screen === 'widgets' && !isUnlocked(tier)) {
      openPaywall('widgets');
    }
  });

  useEffect(() => {
    const handleLink = async (url: string | null): Promise<void> => {
      if (url && targetOfLink(url)) {
        await clearSheets();
        openTarget(url);
      }
    };
    const stops = [links, reminders.taps].map(source => {
      source.initial().then(handleLink);
      return source.onIncoming(handleLink);
    });
    return () => stops.forEach(stop => stop());
  }, [links, reminders]);
}
