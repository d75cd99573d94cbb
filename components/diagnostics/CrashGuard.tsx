import { Component } from 'react'
import type { ReactNode } from 'react'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { persistenceFor, queryClient } from '@/lib/cache'
import { address } from '@/lib/device/address'
import { watchUncaught } from '@/lib/device/crashes'
import { reportCrash } from '@/lib/diagnostics'
import { account } from '@/lib/session'

type State = { hasCrashed: boolean }

/** Reports every uncaught error, and offers a restart in place of a screen that could not be drawn. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  override state = { hasCrashed: false }
  private stopWatching?: () => void

  static getDerivedStateFromError(): State {
    return { hasCrashed: true }
  }

  override componentDidMount(): void {
    this.stopWatching = watchUncaught(reportCrash)
  }

  override componentWillUnmount(): void {
    this.stopWatching?.()
  }

  override componentDidCatch(error: unknown): void {
    void reportCrash(error, true)
  }

  /** The same screen, or a stored answer that it could not draw, would only crash again. */
  private restart = async (): Promise<void> => {
    const current = account.get()
    queryClient.clear()
    if (current) await persistenceFor(current).persister.removeClient()
    address.forgetScreen()
    this.setState({ hasCrashed: false })
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <Screen footer={<Button label="Restart" icon="refresh" onPress={this.restart} />}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          detail="Everything that you saved is safe. Restart to carry on."
        />
      </Screen>
    )
  }
}
