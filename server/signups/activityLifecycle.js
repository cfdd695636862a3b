export async function handleActivityCancelled() {}
export async function handleActivityMoved() {}
export async function promoteWaitlist() {}
export async function hasPayments() {}
