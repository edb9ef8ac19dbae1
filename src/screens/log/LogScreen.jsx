import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabTitle} from '../../components/TabTitle';
import {useIsPro} from '../../context/ServicesContext';
import {isHistoryRangeLocked} from '../../engine/freeLimits';
import {HISTORY_RANGES} from '../../engine/historySummary';
import {useHistorySummary} from '../../hooks/useHistorySummary';
import {useScrollPadding} from '../../hooks/useScrollPadding';
import {ChartCard} from './components/ChartCard';
import {DayRow} from './components/DayRow';

export function LogScreen({navigation}) {
  const {t} = useTranslation();
  const scrollPadding = useScrollPadding();
  const isPro = useIsPro();
  // A locked range stays requested, so that it is shown as soon as Pro is bought.
  const [requestedDayCount, setRequestedDayCount] = useState(HISTORY_RANGES[0]);
  const summary = useHistorySummary(requestedDayCount);
  const {dates, dayStats, todayDate} = summary;

  function requestLockedRange(dayCount) {
    setRequestedDayCount(dayCount);
    navigation.navigate('Pro');
  }

  const header = (
    <View className="gap-3 pb-3 pt-1">
      <TabTitle title={t('log.title')} />
      <SegmentedControl
        label={t('log.rangeLabel')}
        options={HISTORY_RANGES.map(dayCount => ({
          value: dayCount,
          label: t('log.range', {count: dayCount}),
          isLocked: isHistoryRangeLocked(dayCount, isPro),
        }))}
        value={dates.length}
        onChange={setRequestedDayCount}
        onLockedPress={requestLockedRange}
      />
      {dayStats.length > 0 && <ChartCard key={dates.length} summary={summary} />}
    </View>
  );

  return (
    <Screen>
      <FlatList
        data={dayStats}
        keyExtractor={dayStat => dayStat.date}
        renderItem={({item, index}) => (
          <DayRow
            dayStat={item}
            todayDate={todayDate}
            isFirst={index === 0}
            isLast={index === dayStats.length - 1}
          />
        )}
        initialNumToRender={20}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={scrollPadding}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="log" title={t('log.emptyTitle')} body={t('log.emptyBody')} />
        }
        ListFooterComponent={
          <Button
            isCompact
            variant="text"
            icon="help"
            label={t('log.whatCounts')}
            className="mt-2"
            onPress={() => navigation.navigate('Help')}
          />
        }
      />
    </Screen>
  );
}
