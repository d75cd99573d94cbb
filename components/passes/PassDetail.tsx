import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Facts } from '@/components/common/Facts'
import { Tag } from '@/components/common/Tag'
import { Text } from '@/components/common/Text'
import { ActionButtons } from '@/components/diary/ActionButtons'
import { passPresenter } from '@/components/diary/kinds/pass'
import { isLive } from '@/components/doors/wording'
import type { Pass } from '@/domain/contracts/passes'
import { stateOf } from '@/domain/rules/grants'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { usePassLink } from '@/hooks/passes'
import { isAway, rangeLabel } from '@/utils/when'

import { EntryCode } from './EntryCode'

export function PassDetail({ pass }: { pass: Pass }): ReactElement {
  const view = useViewpoint()
  const url = usePassLink(pass)
  const tag = passPresenter.tag?.(pass, view)
  return (
    <>
      <View className="gap-1">
        <Text variant="title">{pass.title}</Text>
        <Text tone="muted">
          {joinParts(
            rangeLabel({ start: pass.from, end: pass.to }, view),
            isAway(view) && 'building time'
          )}
        </Text>
        {tag ? <Tag label={tag} /> : null}
      </View>
      {isLive(stateOf(pass, view.now)) && (
        <EntryCode noun="pass" code={pass.code} url={url} phone={pass.guestPhone} />
      )}
      <Facts facts={passPresenter.facts(pass, view)} />
      <ActionButtons actions={passPresenter.actions(pass, view)} />
    </>
  )
}
