import { useState } from 'react'
import type { ReactElement } from 'react'

import { useIsRestoring } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'

import { CallOverlay } from '@/components/calls/CallOverlay'
import type { User } from '@/domain/contracts/auth'
import { useServerProbe } from '@/hooks/connection'
import { useAfterFirstDraw } from '@/hooks/firstDraw'
import { useOutboxDelivery } from '@/hooks/outbox'
import { useRealtime } from '@/hooks/realtime'
import { persistenceFor, queryClient } from '@/lib/cache'
import type { Account } from '@/lib/session'

import { pendingGroup } from './auth/group'
import { deferred } from './deferred'
import { GroupNavigator } from './GroupNavigator'
import type { Group } from './GroupNavigator'
import { residentGroup } from './resident/group'
import { staffGroup } from './staff/group'

const UnattendedGate = deferred('UnattendedGateScreen')
const gateGroup: Group = { name: 'gate', Root: UnattendedGate, routes: {} }

const groupOf = ({ status, role }: User): Group =>
  status === 'pending' ? pendingGroup : role === 'staff' ? staffGroup : residentGroup

function Live(): ReactElement {
  useRealtime()
  useOutboxDelivery()
  return <CallOverlay />
}

function Person({ user }: { user: User }): ReactElement {
  const group = groupOf(user)
  return (
    <>
      <GroupNavigator key={group.name} group={group} />
      {useAfterFirstDraw() && <Live />}
    </>
  )
}

/** Waits the moment that reading the cache takes, so that no skeleton flashes before it. */
function Restored({ user }: { user: User }): ReactElement | null {
  if (useIsRestoring()) return null
  return user.role === 'gate' ? <GroupNavigator group={gateGroup} /> : <Person user={user} />
}

export function SignedIn({ account }: { account: Account }): ReactElement {
  useServerProbe()
  const [persistence] = useState(() => persistenceFor(account))
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence}>
      <Restored user={account.user} />
    </PersistQueryClientProvider>
  )
}
