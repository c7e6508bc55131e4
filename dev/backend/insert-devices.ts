import { randomUUID } from 'node:crypto'
import { encodeGeohash, type Coordinates } from '@patiyol/shared'
import type { Database } from '@patiyol/backend/src/database/connection'

/** Latitudes, longitudes and geohashes, as array parameters for `unnest`. */
export function toPositionColumns(positions: Coordinates[]): [number[], number[], string[]] {
  return [
    positions.map(({ lat }) => lat),
    positions.map(({ lng }) => lng),
    positions.map(position => encodeGeohash(position)),
  ]
}

/** Stores a device at each position, for one new account, and returns their push tokens. */
export async function insertDevices(
  database: Database,
  positions: Coordinates[]
): Promise<string[]> {
  const tokens = positions.map(() => randomUUID())
  await database.$client.query(
    `with input as (
       select * from unnest($1::uuid[], $2::float8[], $3::float8[], $4::text[])
         as input (id, lat, lng, geohash)
     ), account as (
       insert into users (email, created_at) values (gen_random_uuid(), now()) returning id
     ), session as (
       insert into sessions (id, user_id, token_hash, last_used_at)
       select input.id, account.id, input.id, now() from input, account
     )
     insert into devices (push_token, session_id, user_id, platform, language, lat, lng, geohash, updated_at)
     select input.id, input.id, account.id, 'android', 'tr', lat, lng, geohash, now()
     from input, account`,
    [tokens, ...toPositionColumns(positions)]
  )
  return tokens
}
