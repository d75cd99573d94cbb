import type { IconName } from '@/constants/icons'

import { createStore } from './store'

type Choice<Value> = {
  label: string
  value: Value
  detail?: string
  icon?: IconName
  /** Makes it a button; without one it is a row, which `danger` shows in red. */
  tone?: 'primary' | 'danger'
  danger?: boolean
}
type Question<Value> = {
  title: string
  message?: string
  choices: Choice<Value>[]
  closeLabel?: string
}

export const openQuestion = createStore<
  (Question<unknown> & { answer: (value: unknown) => void }) | null
>(null)

/** Shows the app's one dialog. Resolves with the chosen value, or undefined if it is closed. */
export function choose<Value>(question: Question<Value>): Promise<Value | undefined> {
  openQuestion.get()?.answer(undefined)
  return new Promise((resolve) => {
    openQuestion.set({
      ...question,
      answer(value) {
        openQuestion.set(null)
        resolve(value as Value | undefined)
      }
    })
  })
}

export async function confirm({
  label,
  danger,
  ...question
}: Omit<Question<true>, 'choices'> & { label: string; danger?: boolean }): Promise<boolean> {
  return (
    (await choose({
      closeLabel: 'Not now',
      ...question,
      choices: [{ label, value: true, tone: danger ? 'danger' : 'primary' }]
    })) === true
  )
}
