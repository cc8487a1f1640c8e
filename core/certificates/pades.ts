/** The room that a PDF keeps for each CMS signature, its chain and timestamp included. */
export const maxPadesCmsBytes = 20 * 1024;
