import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FixStatus} from '../domain/mortgage';
import {Badge} from './Badge';

/** Renders nothing unless the status needs attention. */
export function FixStatusBadge({status}: {status: FixStatus}): ReactElement | null {
  const {t} = useTranslation();
  if (status !== 'windowOpen' && status !== 'expired') {
    return null;
  }
  return (
    <Badge
      label={t(`common.fixStatus.${status}`)}
      tone={status === 'expired' ? 'negative' : 'warning'}
    />
  );
}
