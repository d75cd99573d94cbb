import {
  CommonActions,
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
  StackActions
} from '@react-navigation/native'
import type { LinkingOptions, ParamListBase } from '@react-navigation/native'

declare global {
  /** Each feature's `routes.ts` adds its screens. Parameters are strings, since they live in URLs. */
  interface ScreenParams {
    Tabs: { screen: string } | undefined
  }
}

export type ScreenName = keyof ScreenParams
export type ScreenProps<Name extends ScreenName> = { route: { params: ScreenParams[Name] } }
export type Routes = { [Name in ScreenName]?: { title: string; path: string } }
export type LinkConfig = NonNullable<LinkingOptions<ParamListBase>['config']>

type Destination<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [Name, ScreenParams[Name]?]
  : [Name, ScreenParams[Name]]

export const navigation = createNavigationContainerRef<ParamListBase>()

export const go = <Name extends ScreenName>(...[name, params]: Destination<Name>): void =>
  navigation.dispatch(CommonActions.navigate(name, params))

/** For a finished form: Back then skips it. */
export const replaceWith = <Name extends ScreenName>(...[name, params]: Destination<Name>): void =>
  navigation.dispatch(StackActions.replace(name, params))

export const goBack = (): void => navigation.goBack()

/** Returns to a screen in the stack, or replaces this one with it if it is not there. */
export const goBackTo = <Name extends ScreenName>(...[name, params]: Destination<Name>): void =>
  navigation.dispatch(StackActions.popTo(name, params))

export const goToTab = (screen: string): void => goBackTo('Tabs', { screen })

let links: LinkConfig | undefined

export const setLinks = (config: LinkConfig | undefined): void => void (links = config)

/** Opens a notification's path. One that this account has no screen for does nothing. */
export function openLink(path: string): void {
  const state = links && getStateFromPath(path, { screens: links.screens })
  const action = state && getActionFromState(state)
  if (action) navigation.dispatch(action)
}
