/** Exists only in the development database. */
export const DEMO_CREDENTIALS = { email: 'demo@example.com', password: 'evenwave-demo' };
