import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../components/LinkRow';
import {RowGroup} from '../../../components/RowGroup';
import {RULE_KIND_BY_APP_MODE} from '../../../constants/settings';
import {useEngine, useSettings} from '../../../context/ServicesContext';

export function HomeLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pace, appMode} = useSettings();
  const ruleCount = useEngine(({config}) => config.rulePackageIds.length);
  return (
    <RowGroup>
      <LinkRow
        icon="pace"
        title={t('pace.title')}
        value={t(`pace.names.${pace}`)}
        onPress={() => navigation.navigate('Pace')}
      />
      <LinkRow
        icon="apps"
        title={t('apps.title')}
        value={t(`apps.summary.${RULE_KIND_BY_APP_MODE[appMode]}`, {count: ruleCount})}
        onPress={() => navigation.navigate('Apps')}
      />
    </RowGroup>
  );
}
