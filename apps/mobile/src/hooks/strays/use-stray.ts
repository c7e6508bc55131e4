import type { Stray } from '@patiyol/shared'
import type { QueryKey } from '@tanstack/react-query'
import { fetchStray, setCaregiverRole } from '../../api/strays'
import { useLiveItem } from '../server/use-live-item'
import { useServerMutation } from '../server/use-server-mutation'
import { useServerQuery, type ServerQuery } from '../server/use-server-query'

function getStrayKey({ id }: Pick<Stray, 'id'>): QueryKey {
  return ['strays', 'detail', id]
}

export const STRAY_MUTATION_OPTIONS = { invalidatedKeys: [['strays']], getResultKey: getStrayKey }

export function useStray(id: string): ServerQuery<Stray> {
  const query = useServerQuery(getStrayKey({ id }), api => fetchStray(api, id), {
    requiresSignIn: true,
    staleTimeMs: 0,
  })
  useLiveItem(query.data)
  return query
}

export function useSetCaregiverRole(strayId: string): (isCaregiver: boolean) => Promise<Stray> {
  const { mutateAsync } = useServerMutation(setCaregiverRole, {
    ...STRAY_MUTATION_OPTIONS,
    showsErrorToast: true,
  })
  return isCaregiver => mutateAsync({ strayId, isCaregiver })
}
