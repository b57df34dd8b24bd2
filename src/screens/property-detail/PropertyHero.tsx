import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {HeroTiles} from '../../components/HeroTiles';
import {Stack} from '../../components/layout/Stack';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {spacing} from '../../constants/theme';
import {isJointlyOwned} from '../../domain/ownership';
import {applyShare} from '../../domain/portfolio';
import {formatPercent, formatPounds} from '../../utils/format';
import type {HoldingProps} from './types';

export function PropertyHero({holding}: HoldingProps): ReactElement {
  const {t} = useTranslation();
  const {property, equity, ltv, grossYield} = holding;
  const descriptionParts = [
    property.postcode,
    t('property.bedrooms', {
      count: property.bedrooms,
      type: t(`property.typeNames.${property.type}`),
    }),
    t(`property.ownership.${property.ownership}`),
  ];
  return (
    <>
      <Stack gap={spacing.xs}>
        <AppText
          role="heading"
          variant={property.addressLine.length > 30 ? 'title' : 'headline'}
          color="onHero">
          {property.addressLine}
        </AppText>
        <AppText color="onHeroSecondary">{descriptionParts.join(' · ')}</AppText>
        <SyncBadge recordId={property.id} />
      </Stack>
      <HeroTiles
        tiles={[
          {label: t('property.equity'), value: formatPounds(equity)},
          {label: t('dashboard.ltv'), value: formatPercent(ltv)},
          {label: t('property.grossYield'), value: formatPercent(grossYield, 1)},
        ]}
      />
      {isJointlyOwned(property) && (
        <AppText color="onHeroSecondary">
          {t('property.shareNote', {
            share: property.ownershipSharePct,
            equity: formatPounds(applyShare(equity, property)),
          })}
        </AppText>
      )}
    </>
  );
}
