import { skipToken, useQuery } from '@tanstack/react-query'
import type { FileLocation } from '../platform/files'
import { usePlatform } from './use-service-context'

export function useFileUri(file: FileLocation | null): string | null {
  const { files } = usePlatform()
  const query = useQuery({
    queryKey: ['file-uri', file],
    queryFn: file ? () => files.getUri(file) : skipToken,
  })
  return query.data ?? null
}
