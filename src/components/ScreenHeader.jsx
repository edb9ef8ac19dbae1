import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

/** The header of a pushed screen. `children` replace the title. */
export function ScreenHeader({title, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const titleClasses = useIsLargeText() ? 'mr-0 text-left' : 'mr-[60px] text-center';
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
      {children ?? (
        <AppText role="heading" variant="header" className={`flex-1 ${titleClasses}`}>
          {title}
        </AppText>
      )}
    </View>
  );
}
