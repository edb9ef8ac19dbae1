import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ProBanner} from '../../components/ProBanner';
import {Screen} from '../../components/Screen';
import {RULE_KIND_BY_APP_MODE} from '../../constants/settings';
import {useIsPro, useSettings} from '../../context/ServicesContext';
import {getRuleLimit} from '../../engine/freeLimits';
import {useLaunchableApps} from '../../hooks/useLaunchableApps';
import {useScrollPadding} from '../../hooks/useScrollPadding';
import {createListIndex, createListItems} from './appListItems';
import {AppListControls} from './components/AppListControls';
import {AppListPlaceholder} from './components/AppListPlaceholder';
import {AppRuleRow} from './components/AppRuleRow';
import {AppSectionHeader} from './components/AppSectionHeader';
import {RuleLimitSheet} from './components/RuleLimitSheet';
import {useAppRuleEditor} from './useAppRuleEditor';

export function AppsScreen({navigation}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollPadding = useScrollPadding();
  const kind = RULE_KIND_BY_APP_MODE[useSettings().appMode];
  const {apps, hasFailed, loadApps} = useLaunchableApps();
  const {groupedRules, refusedApp, setAppChecked, dismissRefusal, deferRefusedApp} =
    useAppRuleEditor(kind);
  const [query, setQuery] = useState('');

  const hasProOffer = groupedRules.length >= getRuleLimit(useIsPro());
  const appIndex = useMemo(() => apps && createListIndex(apps, groupedRules), [apps, groupedRules]);
  const items = useMemo(
    () => (appIndex ? createListItems({appIndex, groupedRules, query, hasProOffer}) : []),
    [appIndex, groupedRules, query, hasProOffer],
  );

  function renderItem({item: {key, type, ...props}, index}) {
    if (type === 'app') return <AppRuleRow kind={kind} onChange={setAppChecked} {...props} />;
    if (type === 'proOffer') {
      return <ProBanner title={t('apps.proTitle')} body={t('apps.proBody')} className="mt-3" />;
    }
    const hasOfferBanner = items.some(item => item.type === 'proOffer');
    return (
      <AppSectionHeader
        kind={kind}
        hasCounter={index === 0}
        hasProLink={!hasOfferBanner}
        {...props}
      />
    );
  }

  function openPro() {
    deferRefusedApp();
    navigation.navigate('Pro');
  }

  return (
    <Screen>
      {/* An edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        className="flex-1"
      >
        <FlatList
          data={items}
          renderItem={renderItem}
          initialNumToRender={16}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          // Clipping the header on Android would take the focus from the search field.
          removeClippedSubviews={false}
          contentContainerStyle={scrollPadding}
          ListHeaderComponent={<AppListControls query={query} onQueryChange={setQuery} />}
          ListEmptyComponent={
            <AppListPlaceholder
              isLoaded={apps !== null}
              hasFailed={hasFailed}
              query={query}
              onRetry={loadApps}
            />
          }
        />
      </KeyboardAvoidingView>
      <RuleLimitSheet refusedApp={refusedApp} onSeePro={openPro} onClose={dismissRefusal} />
    </Screen>
  );
}
