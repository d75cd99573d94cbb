import { hash, randomBytes } from 'node:crypto'

export const newSecret = (): string => randomBytes(32).toString('base64url')

export const digest = (value: string): string => hash('sha256', value, 'base64url')
