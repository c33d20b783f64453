/** Keeps words such as "150 g" on one line. */
export const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');
