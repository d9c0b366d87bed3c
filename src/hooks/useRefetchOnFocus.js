import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Refetches a query when its screen gains focus, which covers a socket that is down. */
export function useRefetchOnFocus({ refetch }) {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
