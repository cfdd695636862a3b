// Without the Navigation API (Safari before 26.2), Back and Forward cannot be intercepted.
const { navigation } = window;
let historyHandlers = [];
// True from a press of Back or Forward until the next click or navigation.
let isAfterUserTraversal = false;

navigation?.addEventListener('navigate', (event) => {
  isAfterUserTraversal = event.navigationType === 'traverse' && event.userInitiated;
  const handleTraversal = historyHandlers.at(-1);
  if (!isAfterUserTraversal || !handleTraversal) return;
  event.preventDefault();
  handleTraversal();
});

function handleClick() {
  isAfterUserTraversal = false;
}
window.addEventListener('click', handleClick, { capture: true });

/** Only a navigation within the document can be cancelled, so Back needs an earlier entry of this document. */
function duplicateFirstEntry() {
  // After a leave guard has refused Back, React Navigation is about to return to the entry that this would drop.
  if (isAfterUserTraversal) return;
  const previousEntry = navigation.entries()[navigation.currentEntry.index - 1];
  if (!previousEntry?.sameDocument) window.history.pushState(window.history.state, '');
}

/** Makes Back and Forward call `handler` instead of navigating. The last handler wins. Returns its remover. */
export function interceptHistoryNavigation(handler) {
  if (!navigation) return undefined;
  duplicateFirstEntry();
  historyHandlers.push(handler);
  return () => {
    historyHandlers = historyHandlers.filter((otherHandler) => otherHandler !== handler);
  };
}

/** Makes the browser ask before it reloads or closes the page. Returns a function that undoes this. */
export function confirmBeforeUnload() {
  const preventUnload = (event) => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}
