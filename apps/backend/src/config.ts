import { z } from 'zod'
import { InputError } from './errors'

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
})

const environmentSchema = databaseEnvironmentSchema.extend({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  MEDIA_DIRECTORY: z.string(),
  CONTACT_EMAIL: z.email(),
  OPERATOR_NAME: z.string().default('Patiyol'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUST_PROXY: z
    .string()
    .transform(text => text.split(',').map(entry => entry.trim()))
    .pipe(
      z.array(
        z.union([z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
      )
    )
    .default(['loopback']),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUSH_RETRY_DELAY_S: z.coerce.number().int().min(0).default(30),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
})

type Environment = z.output<typeof environmentSchema>

function parseVariables<Output>(schema: z.ZodType<Output>, variables: NodeJS.ProcessEnv): Output {
  const definedVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value)
  )
  const result = schema.safeParse(definedVariables)
  if (result.success) return result.data
  // Values are left out of the message because URLs contain passwords.
  throw new InputError(
    result.error.issues.map(({ path, message }) => {
      const name = String(path[0])
      return name in definedVariables ? `${name} is invalid: ${message}` : `${name} is required`
    })
  )
}

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(environmentSchema, variables)
}

export function parseDatabaseUrl(variables: NodeJS.ProcessEnv): string {
  return parseVariables(databaseEnvironmentSchema, variables).DATABASE_URL
}
