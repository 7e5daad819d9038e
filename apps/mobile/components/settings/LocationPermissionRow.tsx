import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useAsyncValue, useIsAppActive, useServices } from '@/lib/hooks';

export function LocationPermissionRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { locationProvider, systemSettings } = useServices();
  const permission = useAsyncValue(locationProvider.getPermissionStatus);
  const isAppActive = useIsAppActive();
  const { reload } = permission;
  const status = permission.status === 'loaded' ? permission.value : undefined;

  // The user can change the permission in the system settings.
  useEffect(() => {
    if (isAppActive) reload();
  }, [isAppActive, reload]);

  return (
    <ListRow
      title={t('location.permission')}
      subtitle={t('location.purpose')}
      value={status && t(`location.${status}`)}
      // The system settings list a permission only after the app has requested it.
      onPress={status === 'granted' || status === 'denied' ? systemSettings.openAppSettings : undefined}
      hasDivider={false}
    />
  );
}
