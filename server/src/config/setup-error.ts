/** Something that the operator must fix. It is printed as one sentence, with no stack. */
export class SetupError extends Error {}
