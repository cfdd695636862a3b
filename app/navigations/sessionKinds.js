export const STAFF_KINDS = ['staff', 'owner'];
export const MEMBER_KINDS = ['guest', ...STAFF_KINDS];
