import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TabTitle} from '../../components/TabTitle';
import {useIsPro} from '../../context/ServicesContext';
import {DotHero} from './components/DotHero';
import {HomeLinks} from './components/HomeLinks';
import {
  AppRuleNotice,
  InterruptionNotice,
  NotificationNotice,
  RecoveryNotice,
} from './components/HomeNotices';
import {ScreenTimeCard} from './components/ScreenTimeCard';
import {TodayStats} from './components/TodayStats';

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const isPro = useIsPro();
  return (
    <Screen>
      <ScrollContent>
        <TabTitle title={t('common.appName')}>
          {!isPro && (
            <Button
              isCompact
              variant="tinted"
              icon="star"
              label={t('home.getPro')}
              onPress={() => navigation.navigate('Pro')}
            />
          )}
        </TabTitle>
        <InterruptionNotice />
        <AppRuleNotice />
        <DotHero />
        <RecoveryNotice />
        <ScreenTimeCard />
        <TodayStats />
        <NotificationNotice />
        <HomeLinks />
      </ScrollContent>
    </Screen>
  );
}
