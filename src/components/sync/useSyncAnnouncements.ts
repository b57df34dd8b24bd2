import {useTranslation} from 'react-i18next';
import {useAccountState} from '../../hooks/useAccount';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useRefusedCount} from './useSyncCounts';

/** Announces what SyncBanner shows. Mount it once, because each open screen has its own banner. */
export function useSyncAnnouncements(): void {
  const {t} = useTranslation();
  const connection = useAccountState(state => state.connection);
  const refusedCount = useRefusedCount();
  useAnnouncement(connection === 'online' ? null : t(`sync.banner.${connection}`));
  useAnnouncement(refusedCount > 0 ? t('sync.banner.refused', {count: refusedCount}) : null);
}
