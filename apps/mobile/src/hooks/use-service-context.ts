import { use } from 'react'
import type { PlatformAdapters } from '../platform/adapters'
import { ServiceReactContext } from '../providers/ServiceProvider'
import type { ServiceContext } from '../services/context'

export function useServiceContext(): ServiceContext {
  const context = use(ServiceReactContext)
  if (!context) throw new Error('useServiceContext must be called inside ServiceProvider')
  return context
}

export function usePlatform(): PlatformAdapters {
  return useServiceContext().platform
}
