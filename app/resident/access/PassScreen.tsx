import type { ReactElement } from 'react'

import { Loaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { PassDetail } from '@/components/passes/PassDetail'
import { useDiaryItem } from '@/hooks/home'
import type { ScreenProps } from '@/lib/navigation'

export function PassScreen({ route }: ScreenProps<'Pass'>): ReactElement {
  const read = useDiaryItem('pass', route.params.id)
  return (
    <Screen onRefresh={read.refetch}>
      <Loaded read={read}>{(pass) => <PassDetail pass={pass} />}</Loaded>
    </Screen>
  )
}
