import type {ReactNode} from 'react';
import {Switch} from 'react-native';
import type {Tone} from '../theme/colors';
import {useColors} from '../theme/useTheme';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  disabled,
  onChange,
  ...row
}: Props): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={colors.onButton}
          trackColor={{true: colors.button, false: colors.secondary}}
          hitSlop={12}
        />
      }
    />
  );
}
