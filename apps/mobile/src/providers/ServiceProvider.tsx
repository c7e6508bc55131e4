import { createContext, useEffect, type PropsWithChildren, type ReactElement } from 'react'
import type { ServiceContext } from '../services/context'
import { startForegroundServices } from '../services/foreground-services'

export const ServiceReactContext = createContext<ServiceContext | null>(null)

export function ServiceProvider({
  context,
  children,
}: PropsWithChildren<{ context: ServiceContext }>): ReactElement {
  useEffect(() => startForegroundServices(context), [context])
  return <ServiceReactContext value={context}>{children}</ServiceReactContext>
}
