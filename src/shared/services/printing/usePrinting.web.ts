import { useCallback, useEffect } from 'react';

const ID = 'printed-page';
const IN_PLACE_OF_THE_APP = `<style>
  @media screen { #${ID} { display: none } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: #fff !important; color-scheme: light !important }
    body > :not(#${ID}) { display: none !important }
  }
</style>`;

const removePage = (): void => document.getElementById(ID)?.remove();

/**
 * While the component is mounted, the browser prints this page in place of the app, from its own menu too. The
 * page joins the app's document, since Chrome on Android prints the whole tab when a frame asks.
 */
export function usePrinting(makeHtml: () => string): () => Promise<void> {
  const addPage = useCallback(() => {
    removePage();
    const innerHTML = IN_PLACE_OF_THE_APP + makeHtml();
    document.body.append(Object.assign(document.createElement('div'), { id: ID, innerHTML }));
  }, [makeHtml]);
  useEffect(() => {
    window.addEventListener('beforeprint', addPage);
    return () => window.removeEventListener('beforeprint', addPage);
  }, [addPage]);
  useEffect(() => removePage, []);

  return async () => {
    // A phone's browser may send no `beforeprint`.
    addPage();
    window.print();
  };
}
