import type { SharedPoint } from '@patiyol/shared'
import { useQueryClient } from '@tanstack/react-query'
import type { ServiceContext } from '../../services/context'
import { applyPointChange } from '../../services/map/point-cells'
import { useServerMutation, type ServerMutation } from '../server/use-server-mutation'
import { CELL_QUERY_FILTER, type CellEntry } from './use-map-points'

/** Runs a service that returns a changed point, and shows that point on every map at once. */
export function usePointMutation<Input = void>(
  service: (context: ServiceContext, input: Input) => Promise<SharedPoint>,
  { showsErrorToast = false } = {}
): ServerMutation<SharedPoint, Input> {
  const queryClient = useQueryClient()
  return useServerMutation(
    async (_api, input: Input, context) => {
      const point = await service(context, input)
      queryClient.setQueriesData<CellEntry>(CELL_QUERY_FILTER, entry => {
        const value = entry && applyPointChange(entry.value, point)
        return entry && value && value !== entry.value ? { ...entry, value } : undefined
      })
      return point
    },
    {
      showsErrorToast,
      invalidatedKeys: [['points'], ['point']],
      getResultKey: point => ['point', point.id],
    }
  )
}
