import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/colors';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';
import type {SheetControl} from './useSheet';

export interface MenuItem {
  title: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

interface Props {
  sheet: SheetControl;
  title: string;
  /** False stands for an item that does not apply. */
  items: (MenuItem | false)[];
}

export function MenuSheet({sheet, title, items}: Props): ReactNode {
  return (
    <Sheet {...sheet.props} title={title}>
      <View>
        {items.map(
          item =>
            item && (
              <ListRow
                key={item.title}
                {...item}
                onPress={() => sheet.closeThen(item.onPress)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
