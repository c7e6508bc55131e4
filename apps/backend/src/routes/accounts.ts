import { registerDeviceSchema, requestCodeSchema, verifyCodeSchema } from '@patiyol/shared'
import { Router } from 'express'
import { requireViewer } from '../middleware/authentication'
import { getClientKey } from '../middleware/request-values'
import { deleteAccount, getAccount } from '../services/accounts'
import type { ServiceContext } from '../services/context'
import { registerDevice } from '../services/devices'
import { createSession, deleteSession } from '../services/sessions'
import { redeemCode, sendCode } from '../services/sign-in-codes'

export function createSignInRouter(context: ServiceContext): Router {
  return Router()
    .post('/auth/request', async (request, response) => {
      const input = requestCodeSchema.parse(request.body)
      await sendCode(context, { ...input, purpose: 'signIn', clientKey: getClientKey(request) })
      response.status(204).end()
    })
    .post('/auth/verify', async (request, response) => {
      const input = verifyCodeSchema.parse(request.body)
      await redeemCode(context, { ...input, clientKey: getClientKey(request) })
      response.json(await createSession(context, input.email))
    })
}

export function createAccountRouter(context: ServiceContext): Router {
  return Router()
    .post('/auth/sign-out', async (request, response) => {
      await deleteSession(context, requireViewer(request))
      response.status(204).end()
    })
    .get('/account', async (request, response) => {
      response.json(await getAccount(context, requireViewer(request)))
    })
    .delete('/account', async (request, response) => {
      const { email } = await getAccount(context, requireViewer(request))
      await deleteAccount(context, email)
      response.status(204).end()
    })
    .put('/devices', async (request, response) => {
      const viewer = requireViewer(request)
      response.json(await registerDevice(context, viewer, registerDeviceSchema.parse(request.body)))
    })
}
