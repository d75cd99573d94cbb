/** Stands for the whole front desk wherever a person's id could. */
export const DESK = 'desk'
export const DESK_NAME = 'Front desk'
export const MAX_MESSAGE_LENGTH = 4000
export const RING_SECONDS = 30
