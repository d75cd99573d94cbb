import { useState } from 'react'
import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import type { DefaultValues } from 'react-hook-form'
import type { z } from 'zod'

import { FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import type { AmenityInput, Cancellation, ServiceInput } from '@/domain/contracts/manage'
import { useSubmit } from '@/hooks/forms'
import type { Form } from '@/hooks/forms'
import type { CatalogWrites } from '@/hooks/manageCatalog'
import { goBack } from '@/lib/navigation'

import { CancellationDialog } from './CancellationDialog'
import type { CancellationQuestion } from './CancellationDialog'
import { FormHour, FormIcon, FormSwitch } from './FormInputs'

type Shared = Pick<AmenityInput, keyof AmenityInput & keyof ServiceInput>

type Props<Input extends Shared> = {
  /** Absent for a new one. */
  id: string | undefined
  schema: z.ZodType<Input, Input>
  defaults: DefaultValues<Input>
  writes: CatalogWrites<Input>
  /** The fields of its own kind. */
  children: (form: Form<Input>) => ReactNode
}

/** The form of an amenity or a service. It asks before a change cancels anyone's booking. */
export function CatalogForm<Input extends Shared>({
  id,
  schema,
  defaults,
  writes,
  children
}: Props<Input>): ReactElement {
  const [question, setQuestion] = useState<CancellationQuestion>()

  async function send(input: Input): Promise<unknown> {
    if (!id) return writes.add(input)
    const { items } = await writes.affected(id, input)
    if (items.length === 0) return writes.change(id, input)
    const cancel = await new Promise<Cancellation | undefined>((answer) =>
      setQuestion({ items, answer })
    )
    setQuestion(undefined)
    if (!cancel) throw new Error('Nothing was saved or cancelled.')
    return writes.change(id, { ...input, cancel })
  }

  const form = useSubmit({ schema, defaults, send, onDone: goBack })
  const shared = form as unknown as Form<Shared>
  return (
    <FormScreen form={form}>
      <FormField form={shared} name="name" label="Name" />
      {id ? (
        <FormSwitch
          form={shared}
          name="active"
          label="Offered to residents"
          detail="Switch off to retire it. Its history stays."
        />
      ) : null}
      <View>
        <FormHour form={shared} name="openHour" label="Opens" min={0} max={23} />
        <FormHour form={shared} name="closeHour" label="Closes" min={1} max={24} />
      </View>
      {children(form)}
      <FormIcon form={shared} name="icon" label="Picture" />
      <FormField form={shared} name="description" label="Description (optional)" multiline />
      {question && <CancellationDialog {...question} />}
    </FormScreen>
  )
}
