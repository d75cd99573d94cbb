import { useEffect, useRef, useState } from 'react'

import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'

import { ApiError, messageOf } from '@/lib/api/errors'
import { refresh } from '@/lib/cache'
import { haptics } from '@/lib/device/haptics'
import { confirm } from '@/lib/dialog'

export type Submission = {
  submit: () => void
  busy: boolean
  /** The latest refusal or failure, to show beside the form's action. */
  problem: string | undefined
}

export type Form<Values extends FieldValues, Parsed = Values> = UseFormReturn<
  Values,
  unknown,
  Parsed
> &
  Submission & {
    /** The fields on screen, which can show a refusal themselves. */
    shownFields: Set<string>
  }

type Options<Values extends FieldValues, Parsed, Result> = {
  /** The contract's own schema, so the form and the server agree. */
  schema: z.ZodType<Parsed, Values>
  defaults: DefaultValues<Values>
  send: (values: Parsed) => Promise<Result>
  /** Runs once the form may be left without a question. */
  onDone?: (result: Result) => void
}

/** A form that validates, sends, keeps what was typed on failure, and asks before it is thrown away. */
export function useSubmit<Values extends FieldValues, Parsed extends FieldValues, Result>({
  schema,
  defaults,
  send,
  onDone
}: Options<Values, Parsed, Result>): Form<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues: defaults
  })
  const { isDirty, isSubmitting } = form.formState
  const [problem, setProblem] = useState<string>()
  const [saved, setSaved] = useState<{ result: Result }>()
  const [shownFields] = useState(() => new Set<string>())
  const reported = useRef(saved)
  const navigation = useNavigation()

  usePreventRemove(isDirty, ({ data }) => {
    void confirm({
      title: 'Discard what you entered?',
      label: 'Discard',
      closeLabel: 'Keep editing',
      danger: true
    }).then((agreed) => agreed && navigation.dispatch(data.action))
  })

  useEffect(() => {
    if (!saved || isDirty || reported.current === saved) return
    reported.current = saved
    onDone?.(saved.result)
  })

  async function save(values: Parsed): Promise<void> {
    try {
      const result = await send(values)
      haptics.succeed()
      form.reset(form.getValues())
      setSaved({ result })
    } catch (error) {
      haptics.fail()
      const field = error instanceof ApiError ? error.field : undefined
      if (field && shownFields.has(field))
        form.setError(field as Path<Values>, { message: messageOf(error) }, { shouldFocus: true })
      else setProblem(messageOf(error))
    }
    void refresh()
  }

  function submit(): void {
    setProblem(undefined)
    if (!isSubmitting) void form.handleSubmit(save, () => setProblem('Check the marked fields.'))()
  }

  return { ...form, submit, busy: isSubmitting, problem, shownFields }
}
