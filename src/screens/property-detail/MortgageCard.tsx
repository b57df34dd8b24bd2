import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {FixStatusBadge} from '../../components/FixStatusBadge';
import {Row} from '../../components/layout/Row';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {countDaysBetween} from '../../domain/dates';
import {getFixStatus, isTermOverdue, type MortgagePosition} from '../../domain/mortgage';
import {useToday} from '../../hooks/useToday';
import {formatDate, formatPounds, formatRatePct} from '../../utils/format';

/** The start of a fix is not recorded, so the bar counts down its last five years. */
const FIX_BAR_DAY_COUNT = 5 * 365;

interface MortgageCardProps {
  position: MortgagePosition;
  onPress?(): void;
}

export function MortgageCard({position, onPress}: MortgageCardProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'property.mortgages'});
  const today = useToday();
  const {mortgage, balance, ratePct} = position;
  const {fixEnd, followOnRatePct, rateType} = mortgage;
  const fixStatus = getFixStatus(position, today);
  const isExpired = fixStatus === 'expired';
  const terms = `${formatRatePct(ratePct)} ${t(`rateTypes.${isExpired ? 'followOn' : rateType}`)} · ${t(mortgage.repayment ? 'repayment' : 'interestOnly')}`;

  return (
    <Card onPress={onPress}>
      <Row isWrapping>
        <View style={styles.summary}>
          <AppText variant="subtitle">{`${formatPounds(balance)} · ${mortgage.lender}`}</AppText>
          <Caption>{terms}</Caption>
          <SyncBadge recordId={mortgage.id} />
        </View>
        <FixStatusBadge status={fixStatus} />
      </Row>
      {fixEnd !== null && (
        <ProgressBar
          fraction={1 - countDaysBetween(today, fixEnd) / FIX_BAR_DAY_COUNT}
          color={isExpired ? 'negative' : 'primary'}
        />
      )}
      <Row isWrapping>
        {fixEnd !== null && (
          <Caption>
            {t(isExpired ? 'fixEnded' : 'fixEnds', {
              date: formatDate(fixEnd),
              context: rateType === 'tracker' ? 'tracker' : undefined,
            })}
          </Caption>
        )}
        <Caption>
          {fixEnd !== null && followOnRatePct !== null && !isExpired
            ? t('followOn', {rate: formatRatePct(followOnRatePct)})
            : t('termEnds', {date: formatDate(mortgage.termEnd)})}
        </Caption>
      </Row>
      {isTermOverdue(position, today) && (
        <Notice
          tone="negative"
          icon="alert-outline"
          message={t('termOverdue', {date: formatDate(mortgage.termEnd)})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, flexShrink: 1, flexBasis: 170},
});
