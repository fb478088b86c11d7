/** Screens draw their own header, on the gradient. */
export const STACK_SCREEN_OPTIONS = { headerShown: false };
