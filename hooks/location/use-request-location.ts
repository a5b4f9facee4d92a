import type { LocationPermission } from '@/adapters/location/types';
import { t } from '@/locales/translate';

import { refreshPosition } from './position-store';
import { confirmAction } from '../core/confirmation-store';
import { useAdapters } from '../core/use-dependencies';

interface LocationRequest {
  /** The screen has already said why, so the system prompt opens directly. */
  isExplained?: boolean;
  /** Offers the system settings when the permission is approximate. */
  needsPrecision?: boolean;
}

/**
 * Explains why, asks for the permission, and starts reading the position. Where only the system
 * settings can change the permission, it offers to open them.
 */
export function useRequestLocation(): (request?: LocationRequest) => Promise<LocationPermission> {
  const { location, links } = useAdapters();

  async function offerSettings(permission: 'blocked' | 'approximate'): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`location.${permission}Title`),
      message: t(`location.${permission}Message`),
      confirmLabel: t('location.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await links.openSystemSettings();
  }

  function confirmPurpose(): Promise<boolean> {
    return confirmAction({
      title: t('location.explainTitle'),
      message: t('location.explainMessage'),
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.notNow'),
    });
  }

  return async function requestLocation({ isExplained = false, needsPrecision = false } = {}) {
    let permission = await location.getPermission();
    if (permission === 'blocked' || (permission === 'approximate' && needsPrecision)) {
      await offerSettings(permission);
    } else if (permission === 'undetermined' || permission === 'denied') {
      if (isExplained || (await confirmPurpose())) permission = await location.requestPermission();
    }
    void refreshPosition(location);
    return permission;
  };
}
