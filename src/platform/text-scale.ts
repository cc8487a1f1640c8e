/** By how much the app must enlarge its text. A phone does that by itself. */
export const textScale: number = 1;
