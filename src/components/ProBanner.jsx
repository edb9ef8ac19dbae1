import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

export function ProBanner(props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const action = {label: t('common.seePro'), onPress: () => navigation.navigate('Pro')};
  return <Banner icon="star" action={action} {...props} />;
}
