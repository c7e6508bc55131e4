import { useQuery, useQueryClient } from '@tanstack/react-query'
import type { LocationAccess } from '../../platform/location'
import { usePlatform } from '../use-service-context'

const ACCESS_QUERY_KEY = ['location-access']

interface LocationAccessState {
  /** Undefined until the OS has answered. Read again on each foreground. */
  access: LocationAccess | undefined
  /** Shows the system prompt, if the OS still allows one, and resolves to the new state. */
  requestAccess: () => Promise<LocationAccess>
}

export function useLocationAccess(): LocationAccessState {
  const { location } = usePlatform()
  const queryClient = useQueryClient()
  const query = useQuery({ queryKey: ACCESS_QUERY_KEY, queryFn: () => location.getAccess() })
  return {
    access: query.data,
    async requestAccess() {
      const access = await location.requestAccess()
      await queryClient.cancelQueries({ queryKey: ACCESS_QUERY_KEY })
      queryClient.setQueryData(ACCESS_QUERY_KEY, access)
      return access
    },
  }
}
