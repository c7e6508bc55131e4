import { coordinatesQuerySchema } from '@patiyol/shared'
import { Router } from 'express'
import { listClinics } from '../services/clinics/clinics'
import type { ServiceContext } from '../services/context'

export function createClinicRouter(context: ServiceContext): Router {
  return Router().get('/clinics', async (request, response) => {
    response.json(await listClinics(context, coordinatesQuerySchema.parse(request.query)))
  })
}
