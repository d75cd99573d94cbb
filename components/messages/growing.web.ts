import type * as Phone from './growing'

export const growsWithText: typeof Phone.growsWithText = {
  numberOfLines: 1,
  style: { fieldSizing: 'content' } as object
}
