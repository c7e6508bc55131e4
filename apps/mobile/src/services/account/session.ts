import { authSessionSchema } from '@patiyol/shared'
import { z } from 'zod'
import { createApiClient } from '../../api/client'
import { memoizeByContext, type ServiceContext } from '../context'
import { updateSettings } from '../settings/settings'

const SESSION_STORAGE_KEY = 'session'
export const SERVER_CACHE_STORAGE_KEY = 'server-cache'

const sessionSchema = authSessionSchema.extend({ email: z.string() })
type Session = z.infer<typeof sessionSchema>

const getSessionCache = memoizeByContext((): { session?: Session | null } => ({}))

/** Rejects while secure storage is unreadable, which is not a sign-out. */
export async function readStoredSession(context: ServiceContext): Promise<Session | null> {
  const cache = getSessionCache(context)
  if (cache.session !== undefined) return cache.session
  const text = await context.platform.secureStorage.getItem(SESSION_STORAGE_KEY)
  cache.session ??= sessionSchema.safeParse(JSON.parse(text ?? 'null')).data ?? null
  return cache.session
}

export async function writeStoredSession(
  context: ServiceContext,
  session: Session | null
): Promise<void> {
  const { secureStorage } = context.platform
  await (session
    ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
    : secureStorage.removeItem(SESSION_STORAGE_KEY))
  getSessionCache(context).session = session
}

export function isSignedIn({ settingsStore }: ServiceContext): boolean {
  return settingsStore.getState().userId !== null
}

/** iOS keeps secure storage over a reinstall, so a token counts only if the database names its user. */
export async function getSession(context: ServiceContext): Promise<Session | null> {
  if (!isSignedIn(context)) return null
  const session = await readStoredSession(context)
  if (session?.userId === context.settingsStore.getState().userId) return session
  // A device backup restores the database without the token.
  await endSession(context)
  return null
}

/** Signs out of shared features. Local records stay. */
export async function endSession(context: ServiceContext): Promise<void> {
  await updateSettings(context, { userId: null })
  await context.platform.cacheStorage.removeItem(SERVER_CACHE_STORAGE_KEY)
}

/** A late 401 for an earlier token must not end the current session. */
export async function handleRejectedToken(context: ServiceContext, token: string): Promise<void> {
  if ((await getSession(context))?.token === token) await endSession(context)
}

export const getApiClient = memoizeByContext(context =>
  createApiClient({
    baseUrl: context.platform.appInfo.apiUrl,
    isOnline: () => context.platform.connectivity.isOnline(),
    getToken: async () => (await getSession(context))?.token ?? null,
    onTokenRejected: token => handleRejectedToken(context, token),
  })
)
