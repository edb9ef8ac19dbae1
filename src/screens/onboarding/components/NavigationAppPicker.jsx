import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppRow} from '../../../components/AppRow';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/RowGroup';

export function NavigationAppPicker({apps, selectedApps, limit, onChange}) {
  const {t} = useTranslation();
  const isAtLimit = selectedApps.length >= limit && apps.length > limit;
  return (
    <>
      <View className="gap-0.5 px-1 pt-2">
        <AppText role="heading" variant="label">
          {t('onboarding.navigationTitle')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('onboarding.navigationBody')}
        </AppText>
      </View>
      <RowGroup>
        {apps.map(app => {
          const otherApps = selectedApps.filter(({packageId}) => packageId !== app.packageId);
          const isChecked = otherApps.length < selectedApps.length;
          return (
            <AppRow
              key={app.packageId}
              app={app}
              isChecked={isChecked}
              disabled={isAtLimit && !isChecked}
              onPress={() => onChange(isChecked ? otherApps : [...selectedApps, app])}
            />
          );
        })}
      </RowGroup>
      {isAtLimit && (
        <AppText variant="caption" color="textMuted" className="px-1">
          {t('onboarding.navigationLimit')}
        </AppText>
      )}
    </>
  );
}
