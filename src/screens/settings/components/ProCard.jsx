import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {GlowingSun} from '../../../components/graphics/GlowingSun';
import {HeroCard} from '../../../components/HeroCard';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useIsPro} from '../../../context/ServicesContext';

export function ProCard({onPress}) {
  const {t} = useTranslation();
  const isPro = useIsPro();
  return (
    <Touchable onPress={onPress}>
      <HeroCard className="flex-row items-center gap-2 py-1.5 pl-2 pr-4">
        <GlowingSun size={84} coverage={isPro ? 0 : 1} />
        <View className="flex-1 py-2">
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
