export async function releaseGuestSeats() {}
export async function anonymizeGuestSignups() {}
export async function syncGuestContact() {}
export async function eraseGuestSignupEmails() {}
