import { sql } from 'drizzle-orm'
import { Router } from 'express'
import type { ServiceContext } from '../services/context'

export function createHealthRouter({ database }: ServiceContext): Router {
  return Router().get('/healthz', async (_request, response) => {
    await database.execute(sql`select 1`)
    response.json({ status: 'ok' })
  })
}
