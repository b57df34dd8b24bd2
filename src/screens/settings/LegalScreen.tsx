import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {LegalLinks} from '../../components/LegalLinks';
import {SectionHeader} from '../../components/SectionHeader';
import {TopicCard} from './TopicCard';

const PRIVACY_TOPICS = [
  {name: 'collected', icon: 'folder-account-outline'},
  {name: 'protected', icon: 'lock-outline'},
  {name: 'shared', icon: 'eye-off-outline'},
  {name: 'control', icon: 'account-check-outline'},
] as const;

export function LegalScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollScreen>
      <Card variant="hero" title={t('settings.legal.disclaimerTitle')}>
        <AppText color="onHero">{t('settings.legal.disclaimer')}</AppText>
        <AppText color="onHeroSecondary">{t('settings.legal.disclaimerDetail')}</AppText>
      </Card>
      <SectionHeader title={t('settings.legal.privacyTitle')} />
      {PRIVACY_TOPICS.map(({name, icon}) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`settings.legal.privacy.${name}.title`)}
          description={t(`settings.legal.privacy.${name}.description`)}
        />
      ))}
      <LegalLinks />
    </ScrollScreen>
  );
}
