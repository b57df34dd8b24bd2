import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {DisclaimerFooter} from '../DisclaimerFooter';
import {RowGroupItem} from '../RowGroup';
import {SyncBanner} from '../sync/SyncBanner';
import {KeyboardAvoider} from './KeyboardAvoider';
import {Stack} from './Stack';
import {useBottomPadding} from './useBottomPadding';
import {useScrollProps} from './useScrollProps';

interface ListScreenProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** `rows` joins the items into one card. `cards` spaces items that are cards themselves. */
  layout?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  hasDisclaimer?: boolean;
}

/** Like ScrollScreen, with a virtualised list between `header` and `footer`. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  layout = 'rows',
  header,
  footer,
  hasDisclaimer = false,
}: ListScreenProps<Item>): ReactElement {
  const scrollProps = useScrollProps();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoider>
      <FlatList
        {...scrollProps}
        data={items}
        keyExtractor={getKey}
        renderItem={({item, index}) =>
          layout === 'rows' ? (
            <RowGroupItem index={index} rowCount={items.length}>
              {renderItem(item, index)}
            </RowGroupItem>
          ) : (
            <View style={index > 0 && styles.spacedCard}>{renderItem(item, index)}</View>
          )
        }
        windowSize={5}
        // Clipping detaches a focused text input in the header on Android.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <Stack style={items.length > 0 && styles.header}>
            <SyncBanner />
            {header}
          </Stack>
        }
        ListFooterComponent={
          <Stack style={styles.growing}>
            {footer}
            {hasDisclaimer && <DisclaimerFooter />}
          </Stack>
        }
        ListFooterComponentStyle={[styles.growing, styles.spacedCard]}
        contentContainerStyle={[styles.growing, styles.content, {paddingBottom}]}
      />
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  growing: {flexGrow: 1},
  header: {marginBottom: spacing.md},
  spacedCard: {marginTop: spacing.md},
});
