import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {ListRow} from '../../components/ListRow';
import {LockBadge} from '../../components/LockBadge';
import {RowGroup} from '../../components/RowGroup';
import {useCalculators} from '../../hooks/useCalculators';

export function AnalysisScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const calculators = useCalculators();
  return (
    <ScrollScreen hasDisclaimer>
      <RowGroup>
        {calculators.map(({name, icon, lockedFeature, openCalculator}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`analysis.${name}.title`)}
            subtitle={t(`analysis.${name}.subtitle`)}
            accessory={lockedFeature && <LockBadge feature={lockedFeature} />}
            onPress={openCalculator}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          title={t('common.screens.Schedule')}
          subtitle={t('analysis.scheduleSubtitle')}
          onPress={() => navigation.navigate('Schedule')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
