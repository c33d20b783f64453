/** How the addresses begin that the phone app opens, where it is installed. */
export const APP_LINK_PATHS = ['/join/', '/circle/', '/sign-in'];
