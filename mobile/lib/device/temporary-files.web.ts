export const discardTemporary = (uri: string) => URL.revokeObjectURL(uri);

/** A page's object URLs end with it. */
export function sweepTemporary() {}
