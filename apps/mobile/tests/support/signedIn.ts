const NOW = new Date().toISOString();

/** What the server answers to a Free user who signs in. */
export const SIGNED_IN = {
  account: {
    id: "3f2b8a52-6c1e-4d0a-9b57-0c7d1e2f3a4b",
    email: "ana@example.com",
    locale: "en",
    plan: "Free",
    planExpiresAt: null,
    planRenews: false,
    createdAt: NOW
  },
  usage: { utcDate: NOW.slice(0, 10), used: 0, limit: 20, resetsAt: NOW },
  serverTime: NOW,
  accessToken: "access",
  refreshToken: "refresh"
};
