import type { ReactNode } from 'react'

export const CrashGuard = ({ children }: { children: ReactNode }): ReactNode => children
