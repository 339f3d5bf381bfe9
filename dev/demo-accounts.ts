export interface Credentials {
    displayName: string;
    email: string;
    password: string;
}

export const DEMO_PASSWORD = 'firstlot-demo';

/** The test logins that `dev/seed` creates. */
export const DEMO_ACCOUNTS = {
    trainer: { displayName: 'Demo Trainer', email: 'trainer@example.com', password: DEMO_PASSWORD },
    rider: { displayName: 'Demo Rider', email: 'rider@example.com', password: DEMO_PASSWORD },
    owner: { displayName: 'Demo Owner', email: 'owner@example.com', password: DEMO_PASSWORD },
} satisfies Record<string, Credentials>;
