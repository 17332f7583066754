import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Thread } from '@/services/api/endpoints/api.schemas';

/** The returned function has a stable identity, as the props of a memoized row need. */
export function useOpenThread(): (thread: Thread) => void {
  const navigation = useNavigation();
  return useCallback(({ id }) => navigation.navigate('Thread', { threadId: id }), [navigation]);
}
