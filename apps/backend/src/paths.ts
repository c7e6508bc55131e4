import path from 'node:path'

// This module and the bundle, dist/main.js, are both one level below the package directory.
const PACKAGE_DIRECTORY = path.dirname(import.meta.dirname)

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations')
export const TEMPLATES_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'templates')
