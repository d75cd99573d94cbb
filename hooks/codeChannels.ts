import { useQuery } from '@tanstack/react-query'

import type { CodeChannel } from '@/domain/contracts/auth'
import { request } from '@/lib/api/request'
import { queryClient } from '@/lib/cache'

/** The one way in which the building sends codes; undefined if it has both, or until it has said. */
export function useOnlyChannel(): CodeChannel | undefined {
  // Sign-in is outside the cache's provider.
  const { data } = useQuery(
    { queryKey: ['GET /auth/channels'], queryFn: () => request('GET /auth/channels') },
    queryClient
  )
  return data?.channels.length === 1 ? data.channels[0] : undefined
}
