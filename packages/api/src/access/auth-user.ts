export const USER_ROLES = ['member', 'moderator'] as const;

export type UserRole = (typeof USER_ROLES)[number];

/** The user that a bearer token identifies. */
export type AuthUser = { id: string; role: UserRole; banned: boolean };
