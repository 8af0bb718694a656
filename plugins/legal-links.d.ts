export const legalLinks: { privacy?: string; terms?: string };
