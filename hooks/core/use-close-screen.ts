import { useNavigation } from 'expo-router';

import { goBack } from '@/lib/navigation';

/**
 * `goBack` for the end of a request. It does nothing once the member has left the calling screen,
 * since it would then close another one.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) goBack();
  };
}
