import { messageOf } from './api/errors'
import { refresh } from './cache'
import { haptics } from './device/haptics'
import { toast } from './toast'

type Outcome = { title: string; detail?: string; undo?: () => Promise<unknown> }

export function reportFailure(error: unknown): void {
  haptics.fail()
  toast({ title: 'That did not work', detail: messageOf(error), tone: 'failure' })
}

/**
 * Runs a one-tap write: refreshes what is on screen, and shows the outcome or the failure in a
 * toast. Resolves with undefined if it failed. Forms use `useSubmit` instead.
 */
export async function command<Result>(
  write: () => Promise<Result>,
  describe?: (result: Result) => Outcome
): Promise<Result | undefined> {
  try {
    const result = await write()
    haptics.succeed()
    if (describe) {
      const { undo, ...words } = describe(result)
      toast({
        ...words,
        action: undo && {
          label: 'Undo',
          run: () => void command(undo, () => ({ title: 'Undone' }))
        }
      })
    }
    return result
  } catch (error) {
    reportFailure(error)
    return undefined
  } finally {
    // A refusal often means that the screen is out of date too.
    await refresh()
  }
}
