export async function endStay() {}
export async function endExpiredStays() {}
export async function endAllExpiredStays() {}
