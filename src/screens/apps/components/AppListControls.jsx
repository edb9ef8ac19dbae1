import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {PermissionBanner} from '../../../components/PermissionBanner';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {TabTitle} from '../../../components/TabTitle';
import {SETTING_OPTIONS} from '../../../constants/settings';
import {usePermissions, useServices, useSettings} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';

function SearchField({query, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View className="flex-row items-center gap-3 rounded-3xl border border-border bg-surface pl-4">
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={t('apps.search')}
        placeholder={t('apps.search')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        disableFullscreenUI
        value={query}
        onChangeText={onChange}
        className="min-h-12 min-w-0 flex-1 font-reddit-regular text-[16px] text-text"
      />
      {query !== '' && (
        <IconButton
          isPlain
          icon="close"
          label={t('apps.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

export function AppListControls({query, onQueryChange}) {
  const {t} = useTranslation();
  const {updateSettings} = useServices().settings;
  const {appMode} = useSettings();
  const {usageAccess} = usePermissions();
  return (
    <View className="gap-3 pt-1">
      <TabTitle title={t('apps.title')} />
      {!usageAccess && (
        <PermissionBanner permissionName="usageAccess" title={t('apps.usageAccessTitle')} />
      )}
      <SegmentedControl
        label={t('apps.modeLabel')}
        options={SETTING_OPTIONS.appMode.map(value => ({value, label: t(`apps.modes.${value}`)}))}
        value={appMode}
        onChange={value => updateSettings({appMode: value})}
      />
      <AppText variant="caption" color="textMuted" className="px-1">
        {t(`apps.modeHints.${appMode}`)}
      </AppText>
      <SearchField query={query} onChange={onQueryChange} />
    </View>
  );
}
