import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/layout/Row';
import {spacing} from '../../constants/theme';
import {useConfirmation} from '../../contexts/ConfirmationContext';
import {useToast} from '../../contexts/ToastContext';
import {useAccountActions} from '../../hooks/useAccount';
import type {EditableHoldingProps} from './types';

export function PropertyToolbar({holding, isReadOnly}: EditableHoldingProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {showToast} = useToast();
  const {deleteProperty} = useAccountActions();
  const {property, positions} = holding;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('property.delete.title', {address: property.addressLine}),
      message: t('property.delete.message', {count: positions.length}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteProperty(property.id);
      navigation.goBack();
      showToast(t('property.delete.done'), 'positive');
    } catch {
      showToast(t('common.saveFailed'), 'negative');
    }
  }

  return (
    <Row style={styles.toolbar}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        color="onHero"
        onPress={navigation.goBack}
      />
      <View style={styles.actions}>
        <IconButton
          icon="pencil-outline"
          label={t('common.screens.EditProperty')}
          color="onHero"
          disabled={isReadOnly}
          onPress={() => navigation.navigate('PropertyForm', {propertyId: property.id})}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('property.delete.action')}
          color="onHero"
          onPress={confirmAndDelete}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
  actions: {flexDirection: 'row'},
});
