import { tagIdSchema, uuidSchema } from '@patiyol/shared'
import type { Request } from 'express'
import ipaddr from 'ipaddr.js'
import { z } from 'zod'
import { requireFound } from '../errors'

const idParametersSchema = z.object({ id: uuidSchema })
// An IPv6 subscriber controls a whole /64 network.
const CLIENT_PREFIX_BYTE_COUNT = 8

export function parseItemId({ params }: Request): string {
  return idParametersSchema.parse(params).id
}

/** A mistyped tag URL gets the same answer as a revoked tag. */
export function parseTagId({ params }: Request): string {
  return requireFound(tagIdSchema.safeParse(params.id).data, 'tag')
}

/** Identifies a client for rate limits. */
export function getClientKey({ ip = '' }: Request): string {
  return ipaddr.isValid(ip)
    ? ipaddr.process(ip).toByteArray().slice(0, CLIENT_PREFIX_BYTE_COUNT).join('.')
    : ip
}
