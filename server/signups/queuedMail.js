export async function sendSignupMail() {}
