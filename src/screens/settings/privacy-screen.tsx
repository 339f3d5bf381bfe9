import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row, RowGroup, Screen, Text } from '@/components';
import { useServices } from '@/runtime/runtime-provider';

const TOPICS = ['when', 'why', 'who', 'retention', 'choice'] as const;

export function PrivacyScreen(): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const { lifecycle } = useServices();

    return (
        <Screen title={t('rows.privacy')}>
            <Card>
                <Text variant="section">{t('privacy.lead')}</Text>
            </Card>
            <RowGroup>
                {TOPICS.map((topic) => (
                    <Row
                        key={topic}
                        title={t(`privacy.${topic}.title`)}
                        subtitle={t(`privacy.${topic}.text`)}
                    />
                ))}
            </RowGroup>
            <Button
                variant="secondary"
                label={t('common:actions.openSettings')}
                onPress={lifecycle.openSettings}
            />
        </Screen>
    );
}
