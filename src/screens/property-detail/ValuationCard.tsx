import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Badge} from '../../components/Badge';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout/Row';
import {Stat} from '../../components/Stat';
import {TextButton} from '../../components/TextButton';
import {spacing, type Tone} from '../../constants/theme';
import {useToast} from '../../contexts/ToastContext';
import {getEvidenceFetchedAt, type Confidence} from '../../domain/valuation';
import {useAccountActions} from '../../hooks/useAccount';
import {useAgeLabel} from '../../hooks/useAgeLabel';
import {formatPounds} from '../../utils/format';
import type {EditableHoldingProps, HoldingProps} from './types';
import {ValuationRange} from './ValuationRange';
import {ValuationSources} from './ValuationSources';

const TONE_BY_CONFIDENCE: Record<Confidence, Tone> = {
  high: 'positive',
  medium: 'warning',
  low: 'neutral',
};

function ValuationFooter({holding}: HoldingProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getAgeLabel = useAgeLabel();
  const {showToast} = useToast();
  const {refreshValuation} = useAccountActions();
  const {market} = holding.valuation;
  if (!market?.computedAt) {
    return null;
  }
  const {propertyId, registry, epc} = market;
  const hasFailedSource = registry.status === 'failed' || epc.status === 'failed';

  function retryValuation(): void {
    refreshValuation(propertyId).then(
      () => showToast(t('property.valuation.retryQueued')),
      () => showToast(t('property.valuation.retryFailed'), 'negative'),
    );
  }

  return (
    <>
      <Divider bold />
      <Row isWrapping style={styles.footer}>
        <Caption>
          {t('property.valuation.updated', {
            age: getAgeLabel(getEvidenceFetchedAt(market) ?? market.computedAt),
          })}
        </Caption>
        {hasFailedSource && <TextButton label={t('common.tryAgain')} onPress={retryValuation} />}
        {registry.saleCount > 0 && (
          <TextButton
            label={t('property.valuation.seeSales')}
            onPress={() => navigation.navigate('Comparables', {propertyId})}
          />
        )}
      </Row>
    </>
  );
}

export function ValuationCard({holding, isReadOnly}: EditableHoldingProps): ReactElement {
  const {t} = useTranslation();
  const {valuation} = holding;
  return (
    <Card>
      <Row isWrapping>
        <Stat
          label={t(`property.valuation.methods.${valuation.method}`)}
          value={formatPounds(valuation.consensus)}
          valueVariant="headline"
          style={styles.estimate}
        />
        {valuation.isPending ? (
          <Badge icon="timer-sand" label={t('common.valuing')} />
        ) : (
          <Badge
            tone={TONE_BY_CONFIDENCE[valuation.confidence]}
            label={t(`property.valuation.confidence.${valuation.confidence}`)}
          />
        )}
      </Row>
      <ValuationRange valuation={valuation} />
      <Divider bold />
      <ValuationSources holding={holding} isReadOnly={isReadOnly} />
      <ValuationFooter holding={holding} />
    </Card>
  );
}

const styles = StyleSheet.create({
  estimate: {flexShrink: 1},
  footer: {
    minHeight: 36,
    alignContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
