import type { IconName } from '@/constants/icons'
import type { Task } from '@/domain/contracts/queue'
import { isUnstarted } from '@/domain/rules/requestStatus'
import type { RequestStatus } from '@/domain/rules/requestStatus'
import { joinParts, sentenceCase } from '@/domain/rules/wording'
import { assignTask, readAssignees, setTaskStatus } from '@/hooks/queue'
import { command, reportFailure } from '@/lib/command'
import { choose } from '@/lib/dialog'
import { go } from '@/lib/navigation'
import { currentAccount } from '@/lib/session'

type TaskAction = { label: string; icon: IconName; run: () => unknown }

const stepLabels: Record<string, string> = {
  confirmed: 'Confirm',
  in_progress: 'Start',
  retrieving: 'Fetch the car',
  preparing: 'Start preparing',
  closed: 'Hand over'
}

export const whoseTask = ({ unitNumber, residentName }: Task): string =>
  joinParts(`Unit ${unitNumber}`, residentName)

/** The statuses that the task can take next, the usual one first. */
export const stepsOf = (task: Task): TaskAction[] =>
  task.nextStatuses
    .filter((status) => status !== 'cancelled')
    .map((status) => {
      const state = sentenceCase(status).toLowerCase()
      return {
        label: stepLabels[status] ?? `Mark ${state}`,
        icon: 'checkmark-circle-outline',
        run: () =>
          command(
            () => setTaskStatus(task, status),
            () => ({ title: task.title, detail: joinParts(sentenceCase(status), whoseTask(task)) })
          )
      }
    })

async function chooseAssignee(task: Task): Promise<void> {
  const me = currentAccount().user.id
  const staff = (await readAssignees()).map(({ id, name }) => ({
    value: id,
    label: name,
    detail: id === me ? 'You' : undefined
  }))
  const assigneeId = await choose<string | null>({
    title: 'Who takes this?',
    message: joinParts(task.title, whoseTask(task)),
    choices: [
      ...staff.filter(({ value }) => value === me),
      ...staff.filter(({ value }) => value !== me),
      ...(task.assigneeId ? [{ value: null, label: 'Nobody' }] : [])
    ]
  })
  if (assigneeId !== undefined) await command(() => assignTask(task, assigneeId))
}

export const assign = (task: Task): Promise<void> => chooseAssignee(task).catch(reportFailure)

export function actionsOf(task: Task, askToCancel: (task: Task) => void): TaskAction[] {
  const { kind, id, status, nextStatuses } = task
  const actions = stepsOf(task)
  if (kind === 'reservation' || (kind === 'request' && isUnstarted(status as RequestStatus)))
    actions.push({
      label: 'Move',
      icon: 'time-outline',
      run: () => go(kind === 'request' ? 'MoveRequest' : 'MoveReservation', { id })
    })
  if (nextStatuses.includes('cancelled'))
    actions.push({
      label: 'Cancel with a reason',
      icon: 'close-circle-outline',
      run: () => askToCancel(task)
    })
  return actions
}
