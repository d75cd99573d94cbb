import { reportReasons } from '@/domain/contracts/community'
import type { Post } from '@/domain/contracts/community'
import { sentenceCase } from '@/domain/rules/wording'
import { removePost, reportPost } from '@/hooks/community'
import { choose, confirm } from '@/lib/dialog'

/** Resolves with whether it was removed. */
export async function askToRemove({ id, threadId }: Post): Promise<boolean> {
  const agreed = await confirm({
    title: `Remove this ${threadId ? 'reply' : 'thread'}?`,
    message: threadId ? 'This cannot be undone.' : 'Its replies go with it. This cannot be undone.',
    label: 'Remove',
    danger: true
  })
  return agreed && Boolean(await removePost(id))
}

export async function askToReport({ id }: Post): Promise<void> {
  const reason = await choose({
    title: 'Report this post',
    message: 'The front desk will look at it. Its author is not told who reported it.',
    choices: reportReasons.map((value) => ({ value, label: sentenceCase(value) }))
  })
  if (reason) await reportPost(id, reason)
}
