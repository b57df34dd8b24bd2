import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {HeroScreen} from '../../components/layout/HeroScreen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {NoPropertiesScreen} from '../../components/NoPropertiesScreen';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {TrendCard} from '../trends/TrendCard';
import {DashboardHero} from './DashboardHero';
import {DashboardToolbar} from './DashboardToolbar';
import {FixEndCard} from './FixEndCard';
import {PropertySection} from './PropertySection';
import {TaxAndRiskCards} from './TaxAndRiskCards';

function EmptyDashboard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScreenHeader title={t('dashboard.title')} />
      <NoPropertiesScreen title={t('dashboard.empty.title')} message={t('dashboard.empty.message')}>
        <Button
          variant="secondary"
          icon="table-arrow-down"
          label={t('common.screens.Import')}
          onPress={() => navigation.navigate('Import')}
        />
      </NoPropertiesScreen>
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const {holdings} = usePortfolio();
  if (holdings.length === 0) {
    return <EmptyDashboard />;
  }
  return (
    <HeroScreen toolbar={<DashboardToolbar />} hero={<DashboardHero />}>
      <FixEndCard />
      <TrendCard />
      <TaxAndRiskCards />
      <PropertySection />
    </HeroScreen>
  );
}
