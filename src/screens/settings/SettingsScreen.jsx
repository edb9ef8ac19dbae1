import {LinkRow} from '../../components/LinkRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionLabel} from '../../components/SectionLabel';
import {TabTitle} from '../../components/TabTitle';
import {LANGUAGE_NAMES} from '../../constants/languageNames';
import {useSettings} from '../../context/ServicesContext';
import {useTranslator} from '../../context/TranslatorContext';
import {DeleteHistoryRow} from './components/DeleteHistoryRow';
import {PermissionsRow} from './components/PermissionsRow';
import {ProCard} from './components/ProCard';
import {ThemeRow} from './components/ThemeRow';

export function SettingsScreen({navigation}) {
  const {t, formatMinutes} = useTranslator();
  const {pace, pausesPerDay, pauseLenMin, goalMin, language} = useSettings();
  const linkTo = routeName => () => navigation.navigate(routeName);

  return (
    <Screen>
      <ScrollContent>
        <TabTitle title={t('settings.title')} />
        <ProCard onPress={linkTo('Pro')} />

        <SectionLabel label={t('settings.dotSection')} />
        <RowGroup>
          <LinkRow
            icon="pace"
            title={t('pace.title')}
            value={t(`pace.names.${pace}`)}
            onPress={linkTo('Pace')}
          />
          <LinkRow
            icon="pause"
            title={t('pauseRules.title')}
            value={t('pauseRules.summary', {
              pauses: pausesPerDay,
              duration: formatMinutes(pauseLenMin),
            })}
            onPress={linkTo('PauseRules')}
          />
          <LinkRow
            icon="goal"
            title={t('goal.title')}
            value={goalMin === null ? t('common.off') : formatMinutes(goalMin)}
            onPress={linkTo('Goal')}
          />
        </RowGroup>

        <SectionLabel label={t('settings.phoneSection')} />
        <RowGroup>
          <PermissionsRow onPress={linkTo('Permissions')} />
          <LinkRow icon="widget" title={t('shortcuts.title')} onPress={linkTo('Shortcuts')} />
        </RowGroup>

        <SectionLabel label={t('settings.appSection')} />
        <RowGroup>
          <ThemeRow />
          <LinkRow
            icon="language"
            title={t('settings.language')}
            value={LANGUAGE_NAMES[language] ?? t('settings.systemLanguage')}
            onPress={linkTo('Language')}
          />
          <LinkRow icon="help" title={t('help.title')} onPress={linkTo('Help')} />
          <LinkRow icon="info" title={t('privacy.title')} onPress={linkTo('Privacy')} />
          <DeleteHistoryRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
