// One tab at a time can open the database. The newest wins, since a sign-in link opens a new one.

const NAME = 'foredue.database';

/** Whether this page was reloaded to let another tab have the database. A further reload claims it. */
export const hasYielded = sessionStorage.getItem(NAME) !== null;
sessionStorage.removeItem(NAME);

let claim: Promise<void> | undefined;

/** Resolves once any other tab has let go. */
export function claimDatabase(): Promise<void> {
  return (claim ??= new Promise((resolve) => {
    const tabs = new BroadcastChannel(NAME);
    tabs.postMessage('claim');
    tabs.onmessage = () => {
      sessionStorage.setItem(NAME, 'yielded');
      // Only unloading the page makes SQLite's worker release its files.
      location.reload();
    };
    // The lock is held until then.
    void navigator.locks.request(NAME, () => new Promise(() => resolve()));
  }));
}
