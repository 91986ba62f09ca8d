import { printAsync } from 'expo-print';

/** In points. iOS takes no margins from the page's own style. */
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };
/** How iOS reports that the user closed the dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Gives a function that opens the system's print dialog, which can also save a PDF, on a page of HTML. */
export function usePrinting(makeHtml: () => string): () => Promise<void> {
  return () =>
    printAsync({ html: makeHtml(), margins: MARGINS }).catch((error: Error & { code?: string }) => {
      if (error.code !== CANCELLED) throw error;
    });
}
