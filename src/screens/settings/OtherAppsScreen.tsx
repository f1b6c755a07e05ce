import type {ReactNode} from 'react';
import {useServices} from '../../services/ServicesContext';
import {BarHeader} from '../../ui/BarHeader';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {ScrollPage} from '../../ui/ScrollPage';
import {OutsideLinkRow} from './components/OutsideLinkRow';

export function OtherAppsScreen(): ReactNode {
  const {otherApps} = useServices().about;
  if (otherApps.length === 0) {
    return (
      <Screen>
        <BarHeader title="Other apps" />
        <EmptyState
          picture="apps"
          title="Just this one, for now"
          message="When we make another app, you’ll find it here."
        />
      </Screen>
    );
  }
  return (
    <ScrollPage title="Other apps">
      {otherApps.map(({name, description, url}) => (
        <OutsideLinkRow
          key={url}
          icon="cellphone"
          title={name}
          subtitle={description}
          url={url}
        />
      ))}
    </ScrollPage>
  );
}
