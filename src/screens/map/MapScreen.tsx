import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/layout/Row';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {SHEET_OVERLAP} from '../../components/map/useFittedCamera';
import {NoPropertiesScreen} from '../../components/NoPropertiesScreen';
import {Notice} from '../../components/Notice';
import {TextButton} from '../../components/TextButton';
import {radii, spacing} from '../../constants/theme';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {useServices} from '../../contexts/ServicesContext';
import {useAppTheme} from '../../hooks/useAppTheme';
import {MapPropertyList} from './MapPropertyList';
import {useMapContent} from './useMapContent';

const NO_SELECTION: ReadonlySet<string> = new Set();

export function MapScreen(): ReactElement {
  const {t} = useTranslation();
  const {holdings} = usePortfolio();
  const [hasMapFailed, setHasMapFailed] = useState(false);

  if (holdings.length > 0 && !hasMapFailed) {
    return <MapWithList onLoadError={() => setHasMapFailed(true)} />;
  }
  return (
    <>
      <ScreenHeader title={t('common.screens.Map')} />
      {holdings.length > 0 ? (
        <ListWithoutMap onRetry={() => setHasMapFailed(false)} />
      ) : (
        <NoPropertiesScreen title={t('map.empty.title')} message={t('map.empty.message')} />
      )}
    </>
  );
}

/** Pressing a cluster limits the map and the list to its properties, so each can be opened. */
function MapWithList({onLoadError}: {onLoadError(): void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const navigation = useNavigation();
  const {PropertyMapView, haptics} = useServices();
  const [selectedIds, setSelectedIds] = useState(NO_SELECTION);
  const content = useMapContent(selectedIds);

  function selectProperties(propertyIds: string[]): void {
    haptics.trigger('selection');
    setSelectedIds(new Set(propertyIds));
  }

  return (
    <>
      <View style={[styles.map, {backgroundColor: colors.surfaceMuted}]}>
        <PropertyMapView
          pins={content.pins}
          onPinPress={propertyId => navigation.navigate('PropertyDetail', {propertyId})}
          onClusterPress={selectProperties}
          onLoadError={onLoadError}
        />
      </View>
      <View style={[styles.sheet, styles.overlapping, {backgroundColor: colors.surface}]}>
        {content.isFiltered && (
          <Row style={styles.selectionHeader}>
            <AppText
              role="heading"
              aria-live="polite"
              variant="subtitle"
              style={styles.selectionTitle}>
              {t('map.clusterLabel', {
                properties: t('common.propertyCount', {count: content.pins.length}),
              })}
            </AppText>
            <TextButton label={t('map.showAll')} onPress={() => setSelectedIds(NO_SELECTION)} />
          </Row>
        )}
        {/* The key resets the scroll position when the selection changes. */}
        <MapPropertyList key={selectedIds.size} content={content} />
      </View>
    </>
  );
}

function ListWithoutMap({onRetry}: {onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const content = useMapContent(NO_SELECTION);
  return (
    <>
      <View style={styles.notice}>
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          message={t('map.loadFailed')}
          action={{label: t('common.tryAgain'), onPress: onRetry}}
        />
      </View>
      <View style={[styles.sheet, {backgroundColor: colors.surface}]}>
        <MapPropertyList content={content} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1.2},
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  overlapping: {marginTop: -SHEET_OVERLAP},
  selectionHeader: {paddingTop: spacing.sm, paddingHorizontal: spacing.lg},
  selectionTitle: {flex: 1},
  notice: {padding: spacing.lg},
});
