// Browsers need none.
export {}
