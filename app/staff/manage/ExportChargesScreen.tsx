import type { ReactElement } from 'react'

import { FormDate } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { Text } from '@/components/common/Text'
import { chargePeriod } from '@/domain/contracts/manage'
import { useViewpoint } from '@/hooks/clock'
import { useSubmit } from '@/hooks/forms'
import { exportCharges } from '@/hooks/manage'

export function ExportChargesScreen(): ReactElement {
  const { today } = useViewpoint()
  const form = useSubmit({
    schema: chargePeriod,
    defaults: { from: `${today.slice(0, 7)}-01`, to: today },
    send: exportCharges
  })
  return (
    <FormScreen form={form} action="Save as CSV" busyLabel="Exporting…" icon="download-outline">
      <Text tone="muted">
        One row for each service, catering order and meal charged to a household, including
        households that have moved out.
      </Text>
      <FormDate form={form} name="from" label="First day" />
      <FormDate form={form} name="to" label="Last day" />
    </FormScreen>
  )
}
