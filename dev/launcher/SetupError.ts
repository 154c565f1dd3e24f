/** A problem with the developer's machine. The launcher prints its message without a stack. */
export class SetupError extends Error {}
