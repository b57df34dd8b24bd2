import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  /** The setting's current value, shown before the chevron. */
  value?: string;
  onPress(): void;
}

export function SettingsRow({value, ...rowProps}: SettingsRowProps): ReactElement {
  const accessory = value !== undefined && <AppText color="textSecondary">{value}</AppText>;
  return <ListRow tone="neutral" accessory={accessory} hasChevron {...rowProps} />;
}
