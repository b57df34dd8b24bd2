import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Defs, Line, LinearGradient, Rect, Stop} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {Notice} from '../../components/Notice';
import {spacing} from '../../constants/theme';
import {DISAGREEMENT_SPREAD, type Valuation} from '../../domain/valuation';
import {useAppTheme} from '../../hooks/useAppTheme';
import {formatPounds} from '../../utils/format';

export function ValuationRange({valuation}: {valuation: Valuation}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'property.valuation'});
  const {colors} = useAppTheme();
  const gradientId = useId();
  const {consensus, low, high, spread, method, confidence} = valuation;

  if (method !== 'sources') {
    return (
      <AppText color="textSecondary">
        {t(valuation.isPending ? 'pendingNote' : 'noSourceNote')}
      </AppText>
    );
  }
  const markPosition = `${((consensus - low) / (high - low)) * 100}%`;
  return (
    <>
      <Stack gap={spacing.xs}>
        <Svg aria-hidden width="100%" height={18}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.primary} stopOpacity={0.12} />
              <Stop offset={markPosition} stopColor={colors.primary} />
              <Stop offset="1" stopColor={colors.primary} stopOpacity={0.12} />
            </LinearGradient>
          </Defs>
          <Rect y={5} width="100%" height={8} rx={4} fill={`url(#${gradientId})`} />
          <Line
            x1={markPosition}
            x2={markPosition}
            y1={2}
            y2={16}
            stroke={colors.text}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
        <Row isWrapping>
          <AppText variant="captionStrong" color="textSecondary">
            {t('low', {amount: formatPounds(low)})}
          </AppText>
          <AppText variant="captionStrong" color="textSecondary">
            {t('high', {amount: formatPounds(high)})}
          </AppText>
        </Row>
        <Caption>{t(confidence === 'low' ? 'singleSourceNote' : 'rangeNote')}</Caption>
      </Stack>
      {spread > DISAGREEMENT_SPREAD && <Notice tone="warning" message={t('disagreement')} />}
    </>
  );
}
