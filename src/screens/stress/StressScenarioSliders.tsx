import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {SliderField} from '../../components/fields/SliderField';
import type {StressScenario} from '../../domain/stress';

interface StressScenarioSlidersProps {
  scenario: StressScenario;
  onChange(scenario: StressScenario): void;
}

export function StressScenarioSliders({
  scenario,
  onChange,
}: StressScenarioSlidersProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'stress'});
  return (
    <Card>
      <SliderField
        label={t('rateRise')}
        value={scenario.rateRisePct}
        valueText={t('points', {points: scenario.rateRisePct.toFixed(2)})}
        maximum={5}
        step={0.25}
        onChange={rateRisePct => onChange({...scenario, rateRisePct})}
      />
      <SliderField
        label={t('voidMonths')}
        value={scenario.voidMonthCount}
        valueText={t('months', {count: scenario.voidMonthCount})}
        maximum={6}
        step={1}
        onChange={voidMonthCount => onChange({...scenario, voidMonthCount})}
      />
    </Card>
  );
}
