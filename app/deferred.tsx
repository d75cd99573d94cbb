import { useEffect } from 'react'
import type { ComponentType, ReactElement } from 'react'

import { Unloaded } from '@/components/common/ReadState'
import { offlineError } from '@/lib/api/errors'
import { createStore, useStore } from '@/lib/store'

import type * as Screens from './screens'

type DeferredName = keyof typeof Screens

const loaded = createStore<typeof Screens | Error | null>(null)

/**
 * Loads every screen but sign-in and Home, as one file: with several, Metro would move what they
 * share into the first load. Home calls it once drawn, so the rest opens at once, and offline too.
 */
export async function loadScreens(): Promise<void> {
  loaded.set(await import('./screens').catch(offlineError))
}

const components = new Map<DeferredName, ComponentType>()

export function deferred(name: DeferredName): ComponentType {
  function Deferred(props: object): ReactElement {
    const screens = useStore(loaded)
    useEffect(() => void loadScreens(), [])
    if (!screens || screens instanceof Error)
      return (
        <Unloaded
          read={{ data: undefined, dataUpdatedAt: 0, error: screens, refetch: loadScreens }}
        />
      )
    const Screen = screens[name] as ComponentType
    return <Screen {...props} />
  }
  const component = components.get(name) ?? Deferred
  components.set(name, component)
  return component
}
