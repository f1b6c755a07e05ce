import type {ReactNode} from 'react';
import {isUnlocked} from '../../../domain/access';
import {useTier} from '../../../state/useTier';
import {AppText} from '../../../ui/AppText';
import {Icon} from '../../../ui/Icon';
import {ListRow} from '../../../ui/ListRow';
import {Sheet} from '../../../ui/Sheet';
import {useSheet} from '../../../ui/useSheet';
import {useOpenPaywall} from '../../paywall/PaywallProvider';
import {WidgetPreviews} from './WidgetPreviews';

export function WidgetsRow(): ReactNode {
  const sheet = useSheet();
  const openPaywall = useOpenPaywall();
  const isLocked = !isUnlocked(useTier());
  return (
    <>
      <ListRow
        icon="widgets"
        title="Widgets"
        subtitle={
          isLocked
            ? 'Part of All Access'
            : 'Your next and last show, on the home screen'
        }
        trailing={
          <Icon name={isLocked ? 'lock' : 'chevron-right'} tone="secondary" />
        }
        onPress={
          isLocked ? () => openPaywall('widgets', sheet.open) : sheet.open
        }
      />
      <Sheet {...sheet.props} title="Add a widget">
        <WidgetPreviews />
        <AppText tone="secondary">
          Touch and hold an empty spot on your home screen, open the list of
          widgets, and look for Loud Years.
        </AppText>
      </Sheet>
    </>
  );
}
