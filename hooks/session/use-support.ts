import { useAppConfig } from '../core/use-dependencies';
import { useLinks } from '../core/use-links';

export function useSupport(): { supportEmail: string; contactSupport: () => void } {
  const { supportEmail } = useAppConfig();
  const { openUrl } = useLinks();
  return { supportEmail, contactSupport: () => openUrl(`mailto:${supportEmail}`) };
}
