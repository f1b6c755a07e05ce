import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/colors';
import {radius} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
}

export function IconTile({name, tone = 'accent'}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={name} size={20} tone={tone} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.selectedFill,
  },
}));
