import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {ListRow} from '../../components/ListRow';
import {SyncBadge} from '../../components/sync/SyncBadge';
import type {Property} from '../../domain/types';
import {useAccountState} from '../../hooks/useAccount';

interface UnlocatedRowProps {
  property: Property;
  isReadOnly: boolean;
}

/** Opens the postcode field if the user can correct it, and Property detail otherwise. */
export function UnlocatedRow({property, isReadOnly}: UnlocatedRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAccountState(state => state.connection === 'offline');
  const {id: propertyId, addressLine, postcode, locationStatus} = property;
  const isPending = locationStatus === 'pending';
  const isOutsideMap = property.country === 'northernIreland';
  const isCorrectable = !isPending && !isReadOnly && !isOutsideMap;
  const notFoundKey = isOutsideMap ? 'map.northernIreland' : 'map.notFound';
  const pendingKey = isOffline ? 'map.locatingWhenOnline' : 'map.locating';

  function openProperty(): void {
    if (isCorrectable) {
      navigation.navigate('PropertyForm', {propertyId, focusedField: 'postcode'});
    } else {
      navigation.navigate('PropertyDetail', {propertyId});
    }
  }

  return (
    <ListRow
      icon={isPending ? 'map-search-outline' : 'map-marker-question-outline'}
      tone="neutral"
      title={addressLine}
      accessory={
        isCorrectable && (
          <AppText variant="bodyStrong" color="positive">
            {t('map.check')}
          </AppText>
        )
      }
      onPress={openProperty}>
      <Caption>{t(isPending ? pendingKey : notFoundKey, {postcode})}</Caption>
      <SyncBadge recordId={propertyId} />
    </ListRow>
  );
}
