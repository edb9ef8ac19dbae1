import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';

const SKELETON_WIDTH_CLASSES = ['w-28', 'w-40', 'w-24', 'w-36', 'w-32'];

/** What the list shows while it has no rows. */
export function AppListPlaceholder({isLoaded, hasFailed, query, onRetry}) {
  const {t} = useTranslation();
  if (isLoaded && query.trim() !== '') {
    return (
      <EmptyState
        icon="search"
        title={t('apps.noResultTitle', {query: query.trim()})}
        body={t('apps.noResultBody')}
      />
    );
  }
  if (isLoaded || hasFailed) {
    return (
      <EmptyState icon="apps" title={t('apps.loadFailedTitle')} body={t('apps.loadFailedBody')}>
        <Button label={t('common.retry')} className="min-w-40" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <View aria-busy>
      <SectionLabel label={t('apps.loading')} className="mt-1 min-h-12" />
      <RowGroup>
        {SKELETON_WIDTH_CLASSES.map(widthClass => (
          <View key={widthClass} className="flex-row items-center gap-3 px-4 py-2.5">
            <View className="h-10 w-10 rounded-xl bg-surfaceMuted" />
            <View className={`h-3.5 rounded-full bg-surfaceMuted ${widthClass}`} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
