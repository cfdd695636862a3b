// State of the confirmation sheet. iOS presents a modal only from the topmost one, so every open Sheet
// registers a ConfirmHost and the last registered host renders the request.

const listeners = new Set();
let state = { hostIds: [], request: null };

function updateState(changes) {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

export function getConfirmState() {
  return state;
}

export function subscribeToConfirmState(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function registerConfirmHost(hostId) {
  updateState({ hostIds: [...state.hostIds, hostId] });
  return () => updateState({ hostIds: state.hostIds.filter((id) => id !== hostId) });
}

export function dismissConfirmation() {
  state.request?.settle(null);
}

/** Shows one button per `{ label, value, variant }` choice. Resolves with the value, or null on dismissal. */
export function askChoice({ title, message, choices, cancelLabel = 'Cancel' }) {
  dismissConfirmation();
  return new Promise((resolve) => {
    function settle(value) {
      updateState({ request: null });
      resolve(value);
    }
    updateState({ request: { title, message, choices, cancelLabel, settle } });
  });
}

/** Resolves with true when the user confirms. */
export async function confirmAction({ confirmLabel, destructive = false, ...texts }) {
  const choice = { label: confirmLabel, value: true, variant: destructive ? 'danger' : 'primary' };
  return (await askChoice({ ...texts, choices: [choice] })) === true;
}

export function confirmDiscard() {
  return confirmAction({
    title: 'Discard changes?',
    message: 'What you entered hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}
