import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SunDisc} from '../../../components/graphics/SunDisc';
import {HeroCard} from '../../../components/HeroCard';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useIsPro} from '../../../context/ServicesContext';

export function ProCard({onPress}) {
  const {t} = useTranslation();
  const isPro = useIsPro();
  return (
    <Touchable onPress={onPress}>
      <HeroCard className="flex-row items-center gap-4 p-4">
        <SunDisc size={60} coverage={isPro ? 0 : 1} />
        <View className="flex-1">
          <AppText variant="header">{t('pro.title')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(isPro ? 'pro.ownedTagline' : 'settings.proHint')}
          </AppText>
        </View>
        <Icon name="chevron" color="textMuted" size={12} />
      </HeroCard>
    </Touchable>
  );
}
