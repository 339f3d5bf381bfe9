import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components';
import { usePermissions } from '@/hooks/use-permissions';

const LINKS = [
    { name: 'team', icon: Users, isTrainerOnly: true },
    { name: 'sensors', icon: Bluetooth, isTrainerOnly: false },
    { name: 'tracks', icon: Route, isTrainerOnly: true },
    { name: 'plans', icon: CreditCard, isTrainerOnly: true },
    { name: 'stable', icon: Warehouse, isTrainerOnly: true },
] as const;

export function StableLinks(): ReactElement {
    const { t } = useTranslation('settings');
    const { canManageStable } = usePermissions();
    const links = LINKS.filter(({ isTrainerOnly }) => canManageStable || !isTrainerOnly);

    return (
        <RowGroup label={t('groups.stable')}>
            {links.map(({ name, icon }) => (
                <Row
                    key={name}
                    icon={icon}
                    title={t(`rows.${name}`)}
                    onPress={() => router.push(`/settings/${name}`)}
                />
            ))}
        </RowGroup>
    );
}
