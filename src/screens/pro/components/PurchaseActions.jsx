import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';

const OUTCOME_APPEARANCES = {
  success: {icon: 'check', color: 'success'},
  restored: {icon: 'check', color: 'success'},
  pending: {icon: 'hourglass', color: 'primary'},
  cancelled: {icon: 'info', color: 'textMuted'},
  nothingToRestore: {icon: 'info', color: 'textMuted'},
  error: {icon: 'warning', color: 'primary'},
  unavailable: {icon: 'warning', color: 'primary'},
};

function BuyButton({offer}) {
  const {t} = useTranslation();
  const {product, operation, isPending} = offer;
  if (operation === 'buy') return <Button isBusy label={t('pro.buying')} />;
  if (product === null) return <Button isBusy label={t('pro.loadingPrice')} />;
  if (product.price === null)
    return <Button label={t('common.retry')} onPress={offer.loadProduct} />;
  return (
    <Button
      label={t('pro.buy', {price: product.price})}
      disabled={isPending || operation !== null}
      onPress={offer.buyPro}
    />
  );
}

export function PurchaseActions({offer}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outcome, operation} = offer;
  return (
    <>
      {outcome !== null && (
        <Banner title={t(`pro.outcomes.${outcome}`)} {...OUTCOME_APPEARANCES[outcome]} />
      )}
      {offer.isPro ? (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      ) : (
        <>
          <BuyButton offer={offer} />
          <Button
            isCompact
            variant="text"
            label={t(operation === 'restore' ? 'pro.restoring' : 'pro.restore')}
            isBusy={operation === 'restore'}
            disabled={operation !== null}
            onPress={offer.restorePurchases}
          />
        </>
      )}
    </>
  );
}
