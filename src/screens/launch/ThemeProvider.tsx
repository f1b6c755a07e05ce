import {useEffect, type ReactNode} from 'react';
import {useServices} from '../../services/ServicesContext';
import {useSettings} from '../../state/settingsApi';
import {ThemeContext} from '../../theme/useTheme';

export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  const {theme} = useSettings();
  const {shell} = useServices();
  useEffect(() => shell.setTheme(theme), [shell, theme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
