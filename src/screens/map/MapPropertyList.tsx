import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {DisclaimerFooter} from '../../components/DisclaimerFooter';
import {useScrollProps} from '../../components/layout/useScrollProps';
import {PropertyRow} from '../../components/PropertyRow';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {spacing} from '../../constants/theme';
import type {Holding} from '../../domain/portfolio';
import {useEntitlement} from '../../hooks/useEntitlement';
import {UnlocatedRow} from './UnlocatedRow';
import type {MapContent} from './useMapContent';

/** With more located properties than this, the "Not located" section comes first. */
const MAX_ROWS_ABOVE_UNLOCATED = 10;

interface Section {
  key: 'located' | 'notLocated';
  data: Holding[];
}

function buildSections({locatedHoldings, unlocatedHoldings}: MapContent): Section[] {
  const located: Section = {key: 'located', data: locatedHoldings};
  const unlocated: Section = {key: 'notLocated', data: unlocatedHoldings};
  const sections =
    locatedHoldings.length > MAX_ROWS_ABOVE_UNLOCATED ? [unlocated, located] : [located, unlocated];
  return sections.filter(section => section.data.length > 0);
}

function RowDivider(): ReactElement {
  return <Divider bold />;
}

export function MapPropertyList({content}: {content: MapContent}): ReactElement {
  const {t} = useTranslation();
  const {readOnlyPropertyIds} = useEntitlement();
  const scrollProps = useScrollProps();
  const sections = buildSections(content);
  const hasLocatedHeading = sections[0]?.key === 'notLocated';

  return (
    <SectionList<Holding, Section>
      {...scrollProps}
      sections={sections}
      keyExtractor={holding => holding.property.id}
      renderItem={({item, section}) =>
        section.key === 'located' ? (
          <PropertyRow holding={item} />
        ) : (
          <UnlocatedRow
            property={item.property}
            isReadOnly={readOnlyPropertyIds.has(item.property.id)}
          />
        )
      }
      renderSectionHeader={({section}) =>
        section.key === 'notLocated' || hasLocatedHeading ? (
          <AppText role="heading" variant="subtitle" style={styles.heading}>
            {t(`map.${section.key}`)}
          </AppText>
        ) : null
      }
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={SyncBanner}
      ListFooterComponent={DisclaimerFooter}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, paddingTop: spacing.md},
  heading: {paddingTop: spacing.md},
});
