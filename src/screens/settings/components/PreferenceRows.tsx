import type {ReactNode} from 'react';
import {THEME_CHOICES, type ThemeChoice} from '../../../domain/settings';
import {useServices} from '../../../services/ServicesContext';
import {
  useSavePreferencesMutation,
  useSettings,
} from '../../../state/settingsApi';
import {AppText} from '../../../ui/AppText';
import {ChoiceChips} from '../../../ui/ChoiceChips';
import {currencyOptions} from '../../../ui/form/CurrencyBox';
import {OptionList} from '../../../ui/form/OptionList';
import type {IconName} from '../../../ui/Icon';
import {LinkRow} from '../../../ui/LinkRow';
import {Notice} from '../../../ui/Notice';
import {Sheet} from '../../../ui/Sheet';
import {SwitchRow} from '../../../ui/SwitchRow';
import {useSheet} from '../../../ui/useSheet';

const THEMES: Record<ThemeChoice, {label: string; icon: IconName}> = {
  system: {label: 'Automatic', icon: 'theme-light-dark'},
  light: {label: 'Light', icon: 'white-balance-sunny'},
  dark: {label: 'Dark', icon: 'weather-night'},
};

export function PreferenceRows(): ReactNode {
  const {currency, theme, searchArtistsOnline} = useSettings();
  const hasServer = useServices().sync.serverUrl !== null;
  const [save, saving] = useSavePreferencesMutation();
  const currencySheet = useSheet();
  const themeSheet = useSheet();

  const handleCurrency = (picked: string | null): void => {
    save({currency: picked ?? currency});
    currencySheet.props.onDismiss();
  };

  return (
    <>
      <LinkRow
        icon="cash-multiple"
        title="Currency"
        subtitle={`${currency} for new prices`}
        onPress={currencySheet.open}
      />
      <LinkRow
        icon={THEMES[theme].icon}
        title="Theme"
        subtitle={THEMES[theme].label}
        onPress={themeSheet.open}
      />
      {hasServer && (
        <SwitchRow
          icon="web"
          title="Search artists online"
          subtitle="Sends only the name that you type"
          value={searchArtistsOnline}
          onChange={isOn => save({searchArtistsOnline: isOn})}
        />
      )}
      <Notice message={saving.error?.message} />

      <Sheet {...currencySheet.props} title="Currency">
        <AppText tone="secondary">
          Prices that you’ve already logged keep their own currency.
        </AppText>
        <OptionList
          listOptions={currencyOptions}
          value={currency}
          onPick={handleCurrency}
        />
      </Sheet>
      <Sheet {...themeSheet.props} title="Theme">
        <AppText tone="secondary">
          Automatic follows your phone’s setting.
        </AppText>
        <ChoiceChips
          label="Theme"
          choices={THEME_CHOICES.map(value => ({
            value,
            label: THEMES[value].label,
          }))}
          value={theme}
          onChange={picked => save({theme: picked})}
        />
      </Sheet>
    </>
  );
}
