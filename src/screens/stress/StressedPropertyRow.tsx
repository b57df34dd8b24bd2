import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {Row} from '../../components/layout/Row';
import {ProgressBar} from '../../components/ProgressBar';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../constants/theme';
import {isJointlyOwned} from '../../domain/ownership';
import {roundToPounds} from '../../domain/rounding';
import {MINIMUM_COVER, type StressedHolding} from '../../domain/stress';
import {useCoverLabel} from '../../hooks/useCoverLabel';
import {getAmountColor} from '../../utils/amountColor';
import {formatSignedPounds} from '../../utils/format';

/** Puts the minimum cover at the middle of the bar. */
const FULL_BAR_COVER = 2 * MINIMUM_COVER;

export function StressedPropertyRow({
  stressedHolding,
}: {
  stressedHolding: StressedHolding;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getCoverLabel = useCoverLabel();
  const {holding, margin, interestCover, isCoverLow, isCashflowNegative} = stressedHolding;
  const {property} = holding;
  const cover = getCoverLabel(interestCover, holding.debt);
  const lenderCover = getCoverLabel(stressedHolding.lenderCover, holding.debt);
  const notes = [
    isCoverLow && t('stress.flags.lowCover'),
    isCashflowNegative &&
      t(
        roundToPounds(holding.monthlyCashflow) < 0
          ? 'stress.flags.staysNegative'
          : 'stress.flags.turnsNegative',
      ),
    lenderCover !== cover && t('stress.lenderCover', {cover: lenderCover}),
    isJointlyOwned(property) && t('common.shareValue', {share: property.ownershipSharePct}),
  ].filter(Boolean);

  return (
    <Touchable
      onPress={() => navigation.navigate('PropertyDetail', {propertyId: property.id})}
      style={styles.row}>
      <Row isWrapping>
        <AppText variant="bodyStrong" style={styles.address}>
          {property.addressLine}
        </AppText>
        <Row>
          <AppText color={getAmountColor(margin)}>{formatSignedPounds(margin)}</AppText>
          <AppText variant="bodyStrong">{cover}</AppText>
        </Row>
      </Row>
      {interestCover !== null && (
        <ProgressBar
          fraction={interestCover / FULL_BAR_COVER}
          markFraction={MINIMUM_COVER / FULL_BAR_COVER}
          color={isCoverLow ? 'negative' : 'primary'}
        />
      )}
      {notes.length > 0 && <Caption>{notes.join(' · ')}</Caption>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingVertical: spacing.md},
  address: {flexShrink: 1},
});
