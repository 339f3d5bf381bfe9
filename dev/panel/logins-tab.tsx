import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Notice, Row, RowGroup } from '@/components';

import { DEMO_ACCOUNTS, DEMO_PASSWORD, type Credentials } from '../demo-accounts';
import { fetchInbox } from '../inbox';
import { SettingChips } from './setting-controls';

const INBOX_REFRESH_INTERVAL_MS = 3000;
const MAX_MESSAGE_COUNT = 8;

function TestLogins(): ReactElement {
    const signIn = useMutation({
        mutationFn: ({ email, password }: Credentials) => firstlotDev.signIn(email, password),
    });

    return (
        <>
            <RowGroup label="Test logins" hint={`The password of each is ${DEMO_PASSWORD}.`}>
                {Object.values(DEMO_ACCOUNTS).map((account) => (
                    <Row
                        key={account.email}
                        title={account.displayName}
                        value={account.email}
                        isDisabled={signIn.isPending}
                        onPress={() => signIn.mutate(account)}
                    />
                ))}
            </RowGroup>
            {signIn.error && <Notice tone="danger" message={signIn.error.message} />}
        </>
    );
}

function Inbox(): ReactElement {
    const { data: messages = [], isError } = useQuery({
        queryKey: ['dev', 'inbox'],
        queryFn: () => fetchInbox(firstlotDev.services.network.apiUrl),
        refetchInterval: INBOX_REFRESH_INTERVAL_MS,
    });

    return (
        <RowGroup label="Inbox">
            {messages.slice(0, MAX_MESSAGE_COUNT).map((message, index) => (
                <Row
                    key={index}
                    title={message.to}
                    subtitle={message.subject}
                    value={message.code ?? undefined}
                />
            ))}
            {messages.length === 0 && (
                <Row title={isError ? 'The dev server does not answer' : 'No e-mail yet'} />
            )}
        </RowGroup>
    );
}

export function LoginsTab(): ReactElement {
    return (
        <>
            <TestLogins />
            <SettingChips
                title="Outcome of the next purchase"
                name="billingOutcome"
                options={[
                    ['success', 'Success'],
                    ['cancel', 'Cancelled'],
                    ['refusal', 'Refused'],
                    ['past_due', 'Past due'],
                    ['unavailable', 'No store'],
                ]}
            />
            <Inbox />
        </>
    );
}
