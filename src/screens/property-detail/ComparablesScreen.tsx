import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {ErrorState} from '../../components/ErrorState';
import {ListScreen} from '../../components/layout/ListScreen';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {ListRow} from '../../components/ListRow';
import {ResultCard} from '../../components/ResultCard';
import {SkeletonRows} from '../../components/Skeleton';
import {StateMessage} from '../../components/StateMessage';
import type {ComparableSale} from '../../domain/types';
import {useAccountActions} from '../../hooks/useAccount';
import {useHolding} from '../../hooks/useHolding';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/routeTypes';
import {formatDate, formatPounds} from '../../utils/format';
import {DeletedPropertyState} from './DeletedPropertyState';

function SaleRow({sale}: {sale: ComparableSale}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'property.comparables'});
  const details = [
    sale.postcode,
    formatDate(sale.date),
    sale.floorAreaM2 !== null && t('floorArea', {area: sale.floorAreaM2}),
  ];
  return (
    <ListRow
      title={sale.address}
      accessory={
        <View style={styles.prices}>
          <AppText variant="subtitle">{formatPounds(sale.priceToday)}</AppText>
          <Caption>{t('soldFor', {price: formatPounds(sale.price)})}</Caption>
        </View>
      }>
      <Caption>{details.filter(Boolean).join(' · ')}</Caption>
    </ListRow>
  );
}

export function ComparablesScreen({route}: ScreenProps<'Comparables'>): ReactElement {
  const {t} = useTranslation();
  const {propertyId} = route.params;
  const holding = useHolding(propertyId);
  const {fetchComparables} = useAccountActions();
  const year = useToday().slice(0, 4);
  const {
    data: sales,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['comparables', propertyId, holding?.valuation.market?.computedAt],
    queryFn: () => fetchComparables(propertyId),
  });

  if (!holding) {
    return <DeletedPropertyState />;
  }
  if (!sales?.length) {
    return (
      <ScrollScreen>
        {sales && (
          <StateMessage
            icon="home-search-outline"
            tone="neutral"
            title={t('property.comparables.empty.title')}
            message={t('property.comparables.empty.message')}
          />
        )}
        {!sales && isError && (
          <ErrorState
            title={t('property.comparables.failed.title')}
            message={t('property.comparables.failed.message')}
            isRetrying={isFetching}
            onRetry={refetch}
          />
        )}
        {!sales && !isError && <SkeletonRows rowCount={6} />}
      </ScrollScreen>
    );
  }

  const {property, valuation} = holding;
  const values = {
    count: sales.length,
    type: t(`property.typeNames.${property.type}`),
    sector: property.postcode.slice(0, -2),
  };
  return (
    <ListScreen
      items={sales}
      getKey={sale => sale.transactionId}
      renderItem={sale => <SaleRow sale={sale} />}
      header={
        <ResultCard
          label={t('property.comparables.label', values)}
          value={
            valuation.registryValue === null
              ? t('property.comparables.tooFew')
              : formatPounds(valuation.registryValue)
          }
          detail={t('property.comparables.method')}
        />
      }
      footer={<Caption>{t('property.comparables.attribution', {year})}</Caption>}
      hasDisclaimer
    />
  );
}

const styles = StyleSheet.create({
  prices: {alignItems: 'flex-end'},
});
