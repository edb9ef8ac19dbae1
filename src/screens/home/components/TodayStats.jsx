import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {useEngine} from '../../../context/ServicesContext';
import {useTranslator} from '../../../context/TranslatorContext';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {formatDayStat} from '../../../localization/formatDayStat';

function StatTile({icon, value, label, note}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card
      className={`gap-0.5 py-3 pl-3 pr-1.5 ${isLargeText ? 'basis-full' : 'flex-1'}`}
      aria-label={[label, value, note].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Log')}
    >
      <View className="mb-1 mr-1.5 min-h-4 flex-row items-center justify-between">
        <Icon name={icon} color="primary" size={15} />
        <AppText variant="footnote" color="textMuted" isCounter>
          {note}
        </AppText>
      </View>
      <AppText variant="header" isCounter numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
}

export function TodayStats() {
  const translator = useTranslator();
  const {t} = translator;
  const stats = useEngine(({todayStat}) => formatDayStat(todayStat, translator));
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile icon="unlock" value={stats.unlocks} label={t('stats.unlocks')} />
      <StatTile icon="break" value={stats.longestBreak} label={t('stats.longestBreak')} />
      <StatTile
        icon="contrast"
        value={stats.darkestPercent}
        label={t('stats.darkestShort')}
        note={stats.darkestTime}
      />
    </View>
  );
}
