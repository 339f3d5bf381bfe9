import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/error-messages';
import type { Membership, Report, Schemas } from '@/api/types';
import {
    Avatar,
    Button,
    goBack,
    Icon,
    Notice,
    requestConfirmation,
    Row,
    RowGroup,
    Sheet,
    showToast,
    VStack,
} from '@/components';
import { useOnlineMutation } from '@/hooks/use-online-mutation';
import { useMembers } from '@/hooks/use-records';
import { useSyncNow } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';
import { formatDay, formatTimeOfDay, toLocalDate } from '@/locale';
import { useServices } from '@/runtime/runtime-provider';
import { getMemberName } from '@/screens/shared/member-name';

import { countReaders } from './count-readers';

type Recipient = Schemas['ReportRecipient'];

function ReaderRow({
    owner,
    openedAt,
}: {
    owner: Membership;
    openedAt: string | null;
}): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'readers' });
    const { clock } = useServices();
    const today = useToday();
    const name = getMemberName(owner);

    function describeStatus(): string {
        if (openedAt === null) return t(owner.status === 'invited' ? 'invited' : 'unopened');
        const offsetMinutes = clock.getUtcOffsetMinutes(Date.parse(openedAt));
        const day = formatDay(toLocalDate(openedAt, offsetMinutes), today);
        return t('opened', { time: `${day} ${formatTimeOfDay(openedAt, offsetMinutes)}` });
    }

    return (
        <Row
            title={name}
            subtitle={describeStatus()}
            left={<Avatar name={name} size={36} />}
            right={openedAt !== null && <Icon icon={CircleCheck} color="success" />}
        />
    );
}

/** The trainer's controls below a published report: who has opened it, and its withdrawal. */
export function ReadersFooter({
    report,
    recipients,
}: {
    report: Report;
    recipients: Recipient[];
}): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'readers' });
    const members = useMembers();
    const syncNow = useSyncNow();
    const [isOpen, setIsOpen] = useState(false);
    const withdrawal = useOnlineMutation(async ({ api }) => {
        const params = { path: { id: report.id }, query: { stableId: report.stableId } };
        await unwrapResponse(api.DELETE('/reports/{id}', { params }));
        // The screen closes before the sync removes its report.
        showToast(t('withdrawn'));
        goBack();
    });

    function openReaders(): void {
        setIsOpen(true);
        void syncNow();
    }

    async function withdrawReport(): Promise<void> {
        setIsOpen(false);
        const isConfirmed = await requestConfirmation({
            title: t('withdrawTitle'),
            message: t('withdrawMessage'),
            confirmLabel: t('withdrawConfirm'),
            isDestructive: true,
        });
        if (isConfirmed) withdrawal.mutate();
    }

    function renderRecipient({ ownerId, openedAt }: Recipient): ReactElement | undefined {
        const owner = members.find(({ id }) => id === ownerId);
        return owner && <ReaderRow key={ownerId} owner={owner} openedAt={openedAt} />;
    }

    return (
        <>
            {withdrawal.isError && (
                <Notice tone="danger" message={getErrorMessage(withdrawal.error)} />
            )}
            <Button
                variant="secondary"
                icon={Eye}
                label={t('summary', countReaders(recipients))}
                isLoading={withdrawal.isPending}
                onPress={openReaders}
            />
            <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('title')}>
                <VStack gap={2}>
                    <RowGroup>
                        {recipients.length > 0 ? (
                            recipients.map(renderRecipient)
                        ) : (
                            <Row title={t('none')} />
                        )}
                    </RowGroup>
                    <RowGroup>
                        <Row
                            isDestructive
                            icon={Undo2}
                            title={t('withdraw')}
                            onPress={() => void withdrawReport()}
                        />
                    </RowGroup>
                </VStack>
            </Sheet>
        </>
    );
}
