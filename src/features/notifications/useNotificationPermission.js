import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '../runtime/RuntimeContext';

/**
 * `permission` is 'granted', 'denied' or 'undetermined', and undefined while it loads. Call
 * `requestPermission` from a press, because browsers ignore any other request.
 */
export function useNotificationPermission() {
  const { events, services } = useRuntime();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => services.notifications.getPermission(),
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () => services.notifications.requestPermission(),
    onSuccess: () => Promise.all([refetch(), events.emit('notificationPermissionChanged')]),
  });
  // The user changes the permission in the system's settings, with the app in the background.
  useEffect(() => services.lifecycle.subscribe(() => refetch()), [services, refetch]);
  return { permission, requestPermission: () => mutate() };
}
