export async function changeOwnDeparture() {}
