import type {ReactNode} from 'react';
import {useSettings} from '../../state/settingsApi';
import {ThemeContext} from '../../theme/useTheme';

export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  const {theme} = useSettings();
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
