export const stackOptions = { headerShown: false };
